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

const createProject = platform => ({
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  preset: '@react-native/jest-preset',
  resolver: './test/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/out', '<rootDir>/server/.venv'],
  setupFiles: [
    './test/jest/hermes.js',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  transform: {'^.+\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...createProject('ios'),
      testMatch: ['**/*.test.ts?(x)', '!**/android*.test.tsx'],
    },
    {
      ...createProject('android'),
      testMatch: ['<rootDir>/test/phone/*.test.ts?(x)'],
    },
  ],
};
