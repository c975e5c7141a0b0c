const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  '@notifee',
  'immer',
  'react-redux',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/testing'],
  testMatch,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  // The copies that Metro bundles. In the CommonJS builds, worklets capture whole modules.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
});

process.env.TZ = 'Europe/Istanbul';

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.js', '!**/*.android.test.js']),
    createProject('android', [
      '**/*.android.test.js',
      '**/src/App.test.js',
      '**/src/{components,screens,services}/**/*.test.js',
    ]),
  ],
};
