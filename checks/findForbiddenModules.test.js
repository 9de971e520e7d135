const { findForbiddenModules } = require('./findForbiddenModules');
const { dependencies } = require('../package.json');

test.each([
  '/dev/index.tsx',
  '/src/testing/builders.ts',
  '/src/domain/dates.test.ts',
  '/node_modules/react-dom/index.js',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/axios/index.js',
  '/node_modules/expo-updates/build/index.js',
  '/node_modules/@sentry/react-native/dist/js/index.js',
  '/node_modules/@segment/analytics-react-native/src/index.ts',
])('reports %s', (modulePath) => {
  expect(findForbiddenModules([modulePath])).toHaveLength(1);
});

test.each(['/src/domain/segments.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  (modulePath) => {
    expect(findForbiddenModules([modulePath])).toEqual([]);
  },
);

// Autolinking builds a dependency's native code into the app even if no module imports it.
test('accepts every runtime dependency of the app', () => {
  const packagePaths = Object.keys(dependencies).map((name) => `/node_modules/${name}/`);

  expect(findForbiddenModules(packagePaths)).toEqual([]);
});
