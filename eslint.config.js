const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import dev/, test/ or e2e/.',
};

const ADAPTERS = {
  group: ['**/adapters/**'],
  message: 'Only entry points import adapters. Use the Adapters interface.',
};

const IO_LIBRARIES = {
  regex:
    '^(axios|@bugsnag/|@react-native-community/|react-native-pdf-renderer|expo-(auth-session|camera|contacts|crypto|file-system|haptics|image-|localization|mail-composer|print|secure-store|sharing|splash-screen|sqlite))',
  message: 'Only src/adapters/ imports libraries that do device or network I/O.',
};

const UI_LAYERS = {
  group: ['@/screens/**', '@/components/**', '@/hooks/**', '@/navigation/**', '@/providers/**'],
  message: 'Imports run one way, from the UI layers to the logic layers.',
};

const SCREENS = { group: ['@/screens/**'], message: 'Only the navigators import screens.' };
const SERVICES = { group: ['@/services/**'], message: 'This layer is below src/services/.' };

const CONTACTS_ROOT = {
  regex: '^expo-contacts$',
  message: 'presentContactPickerAsync throws from the package root. Use expo-contacts/legacy.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it on every platform.' }));

const MISSING_GLOBALS = ['Buffer', 'Temporal', 'crypto', 'document', 'localStorage', 'window'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['src/**'], [ADAPTERS, IO_LIBRARIES]),
  restrictImports(['src/{components,hooks}/**'], [ADAPTERS, IO_LIBRARIES, SCREENS]),
  restrictImports(['src/services/**'], [ADAPTERS, IO_LIBRARIES, UI_LAYERS]),
  restrictImports(
    ['src/{database,pdf,schemas,utils,interfaces,stores,i18n,styles}/**'],
    [ADAPTERS, IO_LIBRARIES, UI_LAYERS, SERVICES],
  ),
  restrictImports(['src/adapters/**', 'index.tsx'], [CONTACTS_ROOT, UI_LAYERS, SERVICES]),
]);
