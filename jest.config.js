const preset = require('@react-native/jest-preset');

// These packages publish ES modules or JSX, which Jest must transform.
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom/portal',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  // A file's first render also transforms the modules that load lazily.
  testTimeout: 180_000,
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};
