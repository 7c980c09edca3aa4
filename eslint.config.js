const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A directory may import only from the directories that follow it in this list.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'storage', 'utils'];
const FIRST_LAYER_WITHOUT_REACT = 'stores';

const DEVELOPMENT_CODE = {
  regex: '^\\.\\.?/(.*/)?(dev|test|scripts)/',
  message: 'App code must not import dev/, test/ or scripts/.',
};
const DEVICE_MODULES = {
  regex:
    '^(expo$|expo-(?!font$|status-bar$)|@react-native-(async-storage|community)/|\\.\\.?/(.*/)?services/)',
  message: 'Only services/ imports device modules. Use the injected `services` object.',
};
const REACT_MODULES = {
  regex: '^react($|-)',
  message: 'This directory must run without React and React Native.',
};
const ICON_PACKAGE_ROOT = {
  regex: '^lucide-react-native$',
  message: 'The package root adds 2.7 MB. Import lucide-react-native/icons/<name>.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ICON_PACKAGE_ROOT, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer, layerIndex) {
  const patterns = [DEVICE_MODULES];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${LAYERS.slice(0, layerIndex).join('|')})/`,
      message: `Imports point one way: ${LAYERS.join(' → ')}.`,
    });
  }
  if (layerIndex >= LAYERS.indexOf(FIRST_LAYER_WITHOUT_REACT)) {
    patterns.push(REACT_MODULES);
  }
  return restrictImports([`${layer}/**`], patterns);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  expoConfig,
  { rules: { 'no-unused-vars': 'error', eqeqeq: 'error', 'prefer-const': 'error' } },
  restrictImports(['index.js', 'services/**'], []),
  restrictImports(['App.js', 'constants/**', 'styles/**'], [DEVICE_MODULES]),
  ...LAYERS.map(restrictLayerImports),
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
