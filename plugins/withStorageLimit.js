const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** Raises AsyncStorage's limit on Android from 6 MB, which holds about 2,000 runs. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    modConfig.modResults = [...otherProperties, SIZE_PROPERTY];
    return modConfig;
  });
};
