const {dependencies} = require('./package.json');

/** Libraries with native code that also run in the preview, so any layer may import them. */
const PORTABLE_LIBRARIES = [
  'react-native-draggable-flatlist',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-worklets',
];

const PHONE_ONLY_LIBRARIES = Object.keys(dependencies).filter(
  name =>
    /(^@?|\/)react-native-|^@.*\/react-native$/.test(name) &&
    !PORTABLE_LIBRARIES.includes(name),
);

const toDirectoryPattern = directory => `**/${directory}/**`;

/** Forbids the files of `directories` to import from `forbiddenDirectories`, dev/ or test/. */
const restrictImports = (directories, forbiddenDirectories, libraries) => ({
  files: directories.map(directory => `${directory}/**`),
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: libraries.map(name => ({
          name,
          message: 'Import phone-only libraries in native/, behind a service.',
        })),
        patterns: [
          {
            group: [...forbiddenDirectories, 'dev', 'test'].map(
              toDirectoryPattern,
            ),
            message:
              'Imports point one way: app > views > components > store > api, services, helpers.',
          },
        ],
      },
    ],
  },
});

const restrictLayer = (directories, higherLayers) =>
  restrictImports(
    directories,
    [...higherLayers, 'native'],
    PHONE_ONLY_LIBRARIES,
  );

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'api/generated.ts', 'ios', 'out', 'server'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "ImportDeclaration[source.value='lucide-react-native'][importKind='value']",
        message:
          'Import lucide-react-native/icons/<name>; the index adds 1.9 MB to the bundle.',
      },
    ],
  },
  overrides: [
    restrictLayer(['app'], []),
    restrictLayer(['views'], ['app']),
    restrictLayer(['components'], ['app', 'views']),
    restrictLayer(['store'], ['app', 'views', 'components']),
    restrictLayer(
      ['api', 'services', 'helpers', 'theme', 'i18n'],
      ['app', 'views', 'components', 'store'],
    ),
    restrictImports(['native'], ['app', 'views', 'store'], []),
    {files: ['dev/web/**', 'test/**'], env: {browser: true, jest: true}},
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
  ],
};
