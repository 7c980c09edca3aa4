const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` does not stop device-to-device transfer. These rules do. */
module.exports = function withoutAndroidBackup(config) {
  const configWithRules = withAndroidFile(config, `main/res/xml/${RULES_NAME}.xml`, RULES);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
