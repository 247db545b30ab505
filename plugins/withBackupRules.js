const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_BY_ATTRIBUTE = {
  'android:fullBackupContent': 'backup_rules',
  'android:dataExtractionRules': 'data_extraction_rules',
};

/** @type {import('expo/config-plugins').Mod} */
function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [attribute, resource] of Object.entries(RESOURCE_BY_ATTRIBUTE)) {
    application.$[attribute] = `@xml/${resource}`;
  }
  return config;
}

/** @type {import('expo/config-plugins').Mod} */
async function copyResources(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await cp(path.join(__dirname, 'res'), outputDirectory, { recursive: true });
  return config;
}

/**
 * Includes the database and the files in Android's backups, and excludes the Dropbox token.
 * The cloud backup also excludes the files that exceed its quota: see limitCloudBackup.ts.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttributes), [
    'android',
    copyResources,
  ]);
};
