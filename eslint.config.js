const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-audio-api',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-vision-camera',
];

const NO_DEV = {group: ['**/dev/**'], message: 'dev/ is not shipped.'};
const NO_DEVICE = {
  group: [...DEVICE_LIBRARIES, '**/services/**'],
  message: 'Use the `services` object. Only src/services/ imports devices.',
};
const NO_UI = {
  group: ['@components/*', '@hooks/*', '@navigation/*', '@screens/*'],
  message: 'Imports point from the UI to this layer, not back.',
};
const NO_REDUX = {
  group: ['@redux/*', 'react', 'react-native', 'react-redux'],
  message: 'This layer runs without React and Redux.',
};
const NO_PACKAGES = {
  group: ['@*', '../*', 'react*'],
  message: 'The server links src/domain/, so it imports only its own files.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'dev/.data/',
      'ios/',
      'server/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: globals.es2021},
    rules: {'no-shadow': 'error', 'no-unused-vars': 'error'},
  },
  {
    files: ['*.js', '**/*.mjs', '{bench,dev,e2e,test}/**', '**/__tests__/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['e2e/**'],
    // These rules misread Playwright's `test` and `expect`.
    rules: {'jest/no-disabled-tests': 'off', 'jest/valid-expect': 'off'},
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  restrictImports(['src/**'], [NO_DEV, NO_DEVICE]),
  restrictImports(['index.js', 'src/services/**'], [NO_DEV]),
  restrictImports(['src/redux/**'], [NO_DEV, NO_DEVICE, NO_UI]),
  restrictImports(
    ['src/{api,location,recording,records,uploads}/**'],
    [NO_DEV, NO_DEVICE, NO_UI, NO_REDUX],
  ),
  restrictImports(['src/domain/**'], [NO_PACKAGES]),
];
