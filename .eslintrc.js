const { readdirSync } = require('node:fs');
const path = require('node:path');

const deviceLibraries = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-biometrics',
  'react-native-camera-kit',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];

const featureNames = readdirSync(path.join(__dirname, 'src/components'), {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory() && entry.name !== 'common')
  .map((entry) => entry.name);

const featureZones = featureNames.map((name) => ({
  target: `./src/components/!(${name})/**`,
  from: `./src/components/${name}`,
  except: ['./index.ts'],
  message: `Import the ${name} feature through its index.ts.`,
}));

const releaseZones = [
  {
    target: ['./index.js', './src/**/!(*.test).{ts,tsx}'],
    from: './dev',
    message: 'Release code must not import dev/.',
  },
  {
    target: ['./src/*', './src/!(services)/**'],
    from: './src/services/native',
    message: 'Get device services from useServices().',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/server', '/build', 'generated.ts'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...releaseZones, ...featureZones] },
    ],
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...deviceLibraries.map((name) => ({
            name,
            message: 'Device libraries belong in src/services/native/.',
          })),
        ],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['AppText'] }] },
    },
    {
      files: ['scripts/**/*.mts'],
      rules: { 'no-console': 'off' },
    },
  ],
};
