const expoPreset = require('jest-expo/jest-preset');

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];

/** Name prefixes of the packages that publish ES modules, Flow or TypeScript only. */
const UNCOMPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'arktype',
  'burnt',
  'expo',
  'kysely/',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'temporal-',
];

const sharedConfig = {
  transform: { '\\.([jt]sx?|mjs)$': babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist|dev/dist)/'],
};

module.exports = {
  // With a cold Babel cache, the first test of a screen file also compiles much of React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.{js,ts}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/expo/'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/expo/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        // Metro loads the source of these modules. Their CommonJS builds lose worklet directives.
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      // Animations and delays then advance only inside userEvent and waitFor, on any machine.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    },
  ],
};
