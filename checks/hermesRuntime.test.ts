import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import { createContext, runInContext } from 'node:vm';

import { installCryptoGlobal } from '../src/platform/expo/installCryptoGlobal';
import { DEFAULT_DEVICE_INFO, DEFAULT_NOW } from '../src/testing/defaultDevice';
import { openTestDatabase } from '../src/testing/openTestDatabase';
import { buildBundleSource, EXPO_CLI_PATH } from '../src/testing/runExpoScript';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

/** The built-ins of V8 that Hermes lacks, or that only some of its versions have. */
const MISSING_BUILT_INS = [
  ...['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'Temporal'],
  ...['WebAssembly', 'Array.fromAsync', 'Array.prototype.toSorted', 'Map.groupBy'],
  ...['Object.groupBy', 'Promise.try', 'Promise.withResolvers', 'RegExp.escape'],
  ...['String.prototype.isWellFormed', 'String.prototype.toWellFormed'],
  ...['union', 'intersection', 'difference', 'symmetricDifference', 'isSubsetOf'].map(
    (method) => `Set.prototype.${method}`,
  ),
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'].map(
    (name) => `Intl.${name}`,
  ),
  ...['Intl.RelativeTimeFormat', 'Intl.Segmenter', 'Intl.supportedValuesOf'],
  ...['formatToParts', 'formatRange'].map((method) => `Intl.DateTimeFormat.prototype.${method}`),
];

/** React Native defines these classes, and arktype refers to them when it loads. */
const REACT_NATIVE_GLOBALS = { Blob, File, FormData, Headers, Request, Response, URL };

// The same Babel transforms and package exports as in a release build.
const bundleSource = buildBundleSource([
  ...[EXPO_CLI_PATH, 'export:embed', '--entry-file', require.resolve('./hermesScenarios')],
  ...['--platform', 'android', '--dev', 'false', '--minify', 'false'],
  ...['--unstable-transform-profile', 'hermes-stable'],
]);

/** A new context has no Node or browser globals besides `globals`. */
function loadScenarios(globals, removedBuiltIns) {
  const context = createContext({ ...REACT_NATIVE_GLOBALS, TextEncoder, setTimeout, ...globals });
  for (const name of removedBuiltIns) runInContext(`delete globalThis.${name}`, context);
  runInContext(bundleSource, context);
  return context.hermesScenarios;
}

async function runScenario(scenario) {
  const connection = await openTestDatabase();
  let idCount = 0;
  const output = await scenario({
    openDatabase: async () => connection,
    getCurrentTime: () => Date.parse(DEFAULT_NOW),
    getDeviceInfo: () => DEFAULT_DEVICE_INFO,
    generateId: () => `id-${(idCount += 1)}`,
  });
  return JSON.parse(JSON.stringify(output));
}

const referenceScenarios = loadScenarios({ TextDecoder, crypto }, []);
installCryptoGlobal();
const hermesScenarios = loadScenarios({ TextDecoder: ExpoTextDecoder, crypto }, MISSING_BUILT_INS);

test.each(Object.keys(referenceScenarios))(
  'the %s scenario gives the same output with only the globals of a phone',
  async (name) => {
    const expected = await runScenario(referenceScenarios[name]);

    expect(await runScenario(hermesScenarios[name])).toEqual(expected);
  },
);

test('the ICS export fails without the crypto global that index.ts installs', async () => {
  const { monthIcs } = loadScenarios({ TextDecoder: ExpoTextDecoder }, MISSING_BUILT_INS);

  await expect(runScenario(monthIcs)).rejects.toThrow('crypto is not defined');
});
