// Starts the development servers of the phone app and of its browser preview.
const { startExpo } = require('./expoCli');

const PREVIEW_PORT = 8082;

// Only the phone's server gets the terminal, which it needs to print the QR code.
const servers = [
  startExpo(['start', 'dev', '--port', String(PREVIEW_PORT)], ['ignore', 'ignore', 'inherit']),
  startExpo(['start', '--go'], 'inherit'),
];

function stopServers() {
  servers.forEach((server) => server.kill());
}

for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`With sample data: http://localhost:${PREVIEW_PORT}/?data=sample\n`);
