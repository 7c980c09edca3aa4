const { spawn, spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
// Nothing in this project needs Expo's servers.
const DEFAULT_OPTIONS = {
  cwd: ROOT_DIRECTORY,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
};

function startExpo(cliArguments, stdio) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], { ...DEFAULT_OPTIONS, stdio });
}

/** Runs an Expo command to its end. Throws, with the command's output, if it fails. */
function runExpo(cliArguments, options = {}) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    ...DEFAULT_OPTIONS,
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  });
  if (status !== 0) {
    throw new Error(`expo ${cliArguments.join(' ')} exited with ${status}:\n${stdout}\n${stderr}`);
  }
}

module.exports = { ROOT_DIRECTORY, runExpo, startExpo };
