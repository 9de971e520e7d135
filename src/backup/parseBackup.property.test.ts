import fc from 'fast-check';

import household from '../testing/fixtures/household.json';
import { openTestPlanner } from '../testing/openTestPlanner';
import { PROPERTY_SEED } from '../testing/scheduleArbitraries';
import { parseBackup } from './parseBackup';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 400 };
const HOUSEHOLD_BYTES = new TextEncoder().encode(JSON.stringify(household));
const REFUSAL = { ok: false, errorMessage: expect.stringMatching(/^.{10,200}\.$/) };

const byteIndexArbitrary = fc.nat(HOUSEHOLD_BYTES.length - 1);

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

function encodeWithValue(path, value) {
  const file = JSON.parse(JSON.stringify(household));
  path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value;
  return new TextEncoder().encode(JSON.stringify(file));
}

test('refuses a truncated backup', () => {
  fc.assert(
    fc.property(byteIndexArbitrary, (length) => {
      expect(parseBackup(HOUSEHOLD_BYTES.slice(0, length))).toMatchObject(REFUSAL);
    }),
    OPTIONS,
  );
});

test('refuses random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), (bytes) => {
      expect(parseBackup(bytes)).toMatchObject(REFUSAL);
    }),
    OPTIONS,
  );
});

test.each([
  [
    'byte',
    fc
      .tuple(byteIndexArbitrary, fc.nat(255))
      .map(([index, byte]) => HOUSEHOLD_BYTES.with(index, byte)),
  ],
  [
    'value',
    fc
      .tuple(
        fc.constantFrom(...listPaths(household).slice(1)),
        fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, '', -1, 0, 1, 0.5, '2026-03-12')),
      )
      .map(([path, value]) => encodeWithValue(path, value)),
  ],
])('refuses a backup with one changed %s in one line, or restores it whole', async (_, bytes) => {
  const { commands, readStoredData } = await openTestPlanner();

  await fc.assert(
    fc.asyncProperty(bytes.map(parseBackup), async (result) => {
      if (result.ok) {
        await commands.replaceData(result.data);
        expect(await readStoredData()).toEqual(result.data);
      } else {
        expect(result).toMatchObject(REFUSAL);
      }
    }),
    OPTIONS,
  );
});
