// Exports the Android and iOS bundles, and fails if one contains development code.
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, runExpo } = require('./expoCli');

const DEVELOPMENT_SOURCE = /^\/(dev|test|scripts)\//;

runExpo(['export', '--platform', 'android', '--platform', 'ios', '--source-maps']);

for (const platform of ['android', 'ios']) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8'));
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map lacks /App.js.`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
