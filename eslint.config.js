const reactNativeConfig = require('@react-native/eslint-config/flat');

const ADAPTER_ONLY_PACKAGES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/google-signin',
  'react-native-keychain',
].map(name => ({ name, message: 'Import it in src/services only.' }));
const WHOLE_LODASH = {
  name: 'lodash',
  message: 'Import one function: lodash/sortBy.',
};
const STAND_INS = {
  group: ['**/dev/**', '**/testing/**'],
  message: 'Stand-ins are passed in by an entry point.',
};
const SCREENS = {
  group: ['**/screens/**', '**/components/**'],
  message: 'Imports point one way: screens, store, then api and services.',
};
const TEXT_RULES = [
  {
    selector: "Property[key.name='textTransform']",
    message: 'textTransform breaks the Turkish dotted and dotless i.',
  },
  {
    selector: "Property[key.name='fontWeight']",
    message: 'Use a text variant: Android ignores Archivo with fontWeight.',
  },
];
const RAW_COLOR_RULE = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from the palette.',
};
// Node and Chromium have these, so neither Jest nor the preview would notice.
const APIS_MISSING_FROM_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
].map(property => ({ object: 'Intl', property, message: 'Hermes lacks it.' }));
const TEST_FILES = ['**/*.test.js', 'testing/**'];

const restrictImports = (paths, patterns) => ({
  'no-restricted-imports': ['error', { paths, patterns }],
});

module.exports = [
  {
    ignores: ['android', 'ios', 'server', 'dist', 'coverage', '**/*.d.ts'],
  },
  ...reactNativeConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([WHOLE_LODASH, ...ADAPTER_ONLY_PACKAGES], [STAND_INS]),
      'no-restricted-syntax': ['error', ...TEXT_RULES, RAW_COLOR_RULE],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
    },
  },
  {
    files: ['src/{store,api}/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(
      [WHOLE_LODASH, ...ADAPTER_ONLY_PACKAGES],
      [STAND_INS, SCREENS],
    ),
  },
  {
    files: ['src/services/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports([WHOLE_LODASH], [STAND_INS, SCREENS]),
  },
  {
    files: ['src/theme/**/*.js'],
    rules: { 'no-restricted-syntax': 'off' },
  },
  {
    files: ['testing/**/*.js'],
    languageOptions: {
      globals: {
        jest: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
      },
    },
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: { globals: { document: 'readonly' } },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  },
];
