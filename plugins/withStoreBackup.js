/** Puts the AsyncStorage stores, notes among them, into the system's backup. */
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// An include rule excludes everything else, so no download can exhaust Android's 25 MB quota.
const INCLUDE_STORES = '<include domain="database" path="RKStorage"/>';
const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${INCLUDE_STORES}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_STORES}</cloud-backup>
  <device-transfer>${INCLUDE_STORES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(RULE_FILES))
    await writeFile(path.join(directory, name), xml);
  return config;
}

function referenceRuleFiles(config) {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  attributes['android:fullBackupContent'] = '@xml/backup_rules';
  attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

function includeStoresInICloud(config) {
  config.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeRuleFiles]],
    [withAndroidManifest, referenceRuleFiles],
    [withInfoPlist, includeStoresInICloud],
  ]);
