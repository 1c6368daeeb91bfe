const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@dr.pogodin',
  '@formatjs',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'intl-messageformat',
  'kdbush',
  'lucide-react-native',
  'mobx',
  'nanoid',
  'react-intl',
  'react-redux',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/out', '<rootDir>/server/.venv'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  testTimeout: 60_000,
  transform: {'^.+\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};
