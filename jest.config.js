const untranspiledPackages = [
  '@?react-native[^/]*',
  '@bam.tech',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx[^/]*',
];

function createProject(platform, testSelection) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro takes these from source, where the worklets plugin finds their gestures.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/setup.js',
    ],
    transform: {'\\.(jsx|mjs)$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
    ],
    ...testSelection,
  };
}

module.exports = {
  projects: [
    createProject('ios', {testPathIgnorePatterns: ['<rootDir>/test/browser/']}),
    createProject('android', {
      testMatch: ['<rootDir>/test/entry_point.test.js'],
    }),
  ],
  testTimeout: 60000,
};
