const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/, from the top. A layer imports only from itself and from those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['services'],
  ['database', 'pdf', 'schemas'],
  ['utils', 'interfaces', 'stores', 'i18n', 'styles', 'constants', 'config'],
];

function toPaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    except: ['routes.ts'],
    message: 'Imports run one way, from the UI layers to the logic layers.',
  })),
  {
    target: toPaths(['navigation', 'screens', 'components']),
    from: './src/database',
    message: 'Views read through query hooks and write through services.',
  },
  {
    target: [...toPaths(LAYERS.flat()), './src/App.tsx'],
    from: './src/adapters',
    message: 'Only entry points import adapters. Use the Adapters interface.',
  },
  {
    target: './src/adapters',
    from: toPaths(
      LAYERS.flat().filter((directory) => ![...LAYERS.at(-1), 'pdf'].includes(directory)),
    ),
    message: 'Adapters import only the lowest layer and src/pdf.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./bench', './dev', './e2e', './test'],
    message: 'Production code must not import development code.',
  },
];

const IO_LIBRARIES = {
  regex:
    '^(axios|@bugsnag/|@react-native-community/|react-native-pdf-renderer|expo-(auth-session|camera|contacts|crypto|document-picker|file-system|haptics|image-|localization|mail-composer|print|screen-orientation|secure-store|sharing|splash-screen|sqlite))',
  message: 'Only src/adapters/ imports libraries that do device or network I/O.',
};

const CONTACTS_ROOT = {
  regex: '^expo-contacts$',
  message: 'presentContactPickerAsync throws from the package root. Use expo-contacts/legacy.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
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
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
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
  restrictImports(['src/**'], [IO_LIBRARIES]),
  restrictImports(['src/adapters/**'], [CONTACTS_ROOT]),
]);
