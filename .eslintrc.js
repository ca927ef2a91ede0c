// Each layer imports only from the layers after it.
const LAYERS = ['screens', 'components', 'stores', 'sync', 'database', 'utils'];
const LAYERS_WITHOUT_REACT = ['stores', 'sync', 'database', 'utils'];

const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-menu/menu',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-simple-toast',
];

const MISSING_FROM_HERMES = 'Hermes does not implement it.';

const developmentCodePattern = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The app does not import development code.',
};

function createLayerOverride(layer) {
  const outerLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const paths = [
    ...NATIVE_ONLY_LIBRARIES.map(name => ({
      name,
      message: 'Import native-only libraries in src/api/.',
    })),
    {
      name: 'lucide-react-native',
      message: 'Import each icon from lucide-react-native/icons/.',
    },
    ...(LAYERS_WITHOUT_REACT.includes(layer) ? ['react', 'react-native'] : []),
  ];
  const patterns = [
    developmentCodePattern,
    {
      group: [...outerLayers, 'api'].map(name => `**/${name}/**`),
      message: `Imports point one way: ${LAYERS.join(' > ')}.`,
    },
  ];
  return {
    files: [`src/${layer}/**`],
    rules: {'no-restricted-imports': ['error', {paths, patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['build/', 'coverage/', 'vendor/', '!.*.js'],
  rules: {
    'no-shadow': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    // React Navigation's header options are render functions.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: [developmentCodePattern]},
        ],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: MISSING_FROM_HERMES,
          })),
          ...['document', 'localStorage', 'window'].map(name => ({
            name,
            message: 'Browser code belongs in dev/.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'Intl', property: 'Segmenter'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {property: 'toSorted'},
          ].map(entry => ({...entry, message: MISSING_FROM_HERMES})),
        ],
      },
    },
    ...LAYERS.map(createLayerOverride),
    {files: ['*.mjs'], parser: '@babel/eslint-parser'},
    {
      files: ['bench/browser.mjs', 'dev/**', 'test/browser/**'],
      env: {browser: true},
    },
    {files: ['bench/**', 'scripts/**', '*.mjs'], env: {node: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
