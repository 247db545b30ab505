import { XML } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// The configuration after all plugins ran. It lacks only what Gradle merges from libraries.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [{ $: applicationAttributes }] = manifest.application;

const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const TOKEN_RULE = { $: { domain: 'sharedpref', path: 'SecureStore.xml' } };
const CLOUD_EXCLUSIONS = { exclude: [TOKEN_RULE, { $: { domain: 'file', path: 'overflow' } }] };

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function readBackupRules(attributeName, directory = 'xml') {
  const resourceName = applicationAttributes[attributeName].replace('@xml/', '');
  return XML.readXMLAsync({ path: `plugins/res/${directory}/${resourceName}.xml` });
}

test('Android requests only the permissions that the app uses', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
  ]);
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC', 'WRITE_CONTACTS'])(
  'Android removes %s if a library adds it',
  (permission) => {
    expect(listAndroidPermissions({ isRemoved: true })).toContain(permission);
  },
);

test('Android backups are allowed', () => {
  expect(applicationAttributes['android:allowBackup']).toBe('true');
});

test('backups up to Android 8 exclude the token and the overflow', async () => {
  expect(await readBackupRules('android:fullBackupContent')).toEqual({
    'full-backup-content': CLOUD_EXCLUSIONS,
  });
});

test('backups of Android 9 to 11 include the overflow only in a device transfer', async () => {
  const rules = await readBackupRules('android:fullBackupContent', 'xml-v28');

  expect(rules['full-backup-content'].include.map(({ $ }) => $)).toEqual([
    { domain: 'file', path: 'SQLite' },
    { domain: 'file', path: 'receipts' },
    { domain: 'file', path: 'overflow', requireFlags: 'deviceToDeviceTransfer' },
  ]);
});

test('from Android 12 a device transfer excludes only the token', async () => {
  expect(await readBackupRules('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': [CLOUD_EXCLUSIONS],
      'device-transfer': [{ exclude: [TOKEN_RULE] }],
    },
  });
});

test('iOS declares only the permissions that the app uses', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // expo-dev-client adds the local network key and strips it from release builds.
  expect(keys.sort()).toEqual([...IOS_PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
});

test.each(['de', 'en'])('every iOS permission has a text in %p', (language) => {
  expect(Object.keys(config.locales[language].ios).sort()).toEqual(IOS_PERMISSION_KEYS);
});

test('both platforms register the scheme of the Dropbox redirect', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tischbeleg');
  expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"tischbeleg"');
});

test('an iPad supports all orientations', () => {
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('iOS has a scene manifest with a delegate', () => {
  const { UIWindowSceneSessionRoleApplication: scenes } =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations;

  expect(scenes).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
});

test('Android builds expo-camera from source', () => {
  const { configuration } = JSON.parse(
    execSync('npx expo-modules-autolinking resolve --platform android --json'),
  );

  expect(configuration.buildFromSource).toEqual(['expo-camera']);
});

test('both platforms build expo-camera without its barcode scanner', () => {
  const key = 'expo.camera.barcode-scanner-enabled';
  const { android, ios } = config._internal.modResults;

  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: 'false' });
  expect(ios.podfileProperties[key]).toBe('false');
});

test('the installed iOS PDF view has its patch', () => {
  const source = readFileSync(
    'node_modules/react-native-pdf-renderer/ios/ReactNativePdfRendererLibrary/RNPdfRendererComponentView.mm',
    'utf8',
  );

  expect(source).toContain('_props = defaultProps;');
  expect(source).not.toContain('observerAdded');
});
