// Builds the browser preview and serves it on the loopback port given as the first argument.
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const { ROOT_DIRECTORY, runExpo } = require('./expoCli');

runExpo(['export', '--platform', 'web', '--output-dir', 'dist', './dev']);
http
  .createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist'), { dev: true }))
  .listen(Number(process.argv[2]), '127.0.0.1');
