import fc from 'fast-check';

import {
  createAvailabilityFileName,
  createBackupFileName,
  createMonthFileName,
  createProfileFileName,
  createWindowFileName,
} from './fileNames';

test.each([
  [createMonthFileName('2026-03', 'Me', 'pdf'), 'Shifts 2026-03 Me.pdf'],
  [createMonthFileName('2026-03', null, 'ics'), 'Shifts 2026-03 All profiles.ics'],
  [
    createAvailabilityFileName({ from: '2026-03-12', to: '2026-03-18' }),
    'Free time 2026-03-12 to 2026-03-18.pdf',
  ],
  [
    createAvailabilityFileName({ from: '2026-03-12', to: '2026-03-12' }),
    'Free time 2026-03-12.pdf',
  ],
  [createWindowFileName('2026-03-14'), 'Free time 2026-03-14.ics'],
  [createBackupFileName('2026-03-12'), 'Shifts backup 2026-03-12.json'],
  [createProfileFileName('Sister'), 'Shift profile Sister.json'],
])('creates the readable name %s', (actual, expected) => {
  expect(actual).toBe(expected);
});

test.each([
  ['path separators', 'A/B\\C', 'Shifts 2026-03 A B C.pdf'],
  ['characters that Windows reserves', 'a<b>:"c|?*', 'Shifts 2026-03 a b c.pdf'],
  ['URI delimiters', '50% #1', 'Shifts 2026-03 50 1.pdf'],
  ['control characters', 'A\nB\u0007', 'Shifts 2026-03 A B.pdf'],
  ['a right-to-left override', 'A\u202eB', 'Shifts 2026-03 AB.pdf'],
  ['repeated and trailing dots', 'A..B Jr.', 'Shifts 2026-03 A.B Jr.pdf'],
  ['a name with no usable character', '../..', 'Shifts 2026-03.pdf'],
])('removes %s', (_, profileName, expected) => {
  expect(createMonthFileName('2026-03', profileName, 'pdf')).toBe(expected);
});

test('keeps accents, other scripts and emoji', () => {
  expect(createProfileFileName('Zoë 美咲 👩‍🚒')).toBe('Shift profile Zoë 美咲 👩‍🚒.json');
});

test('keeps long names that differ only at the end distinguishable', () => {
  const [first, second] = ['1', '2'].map((end) => createProfileFileName('A'.repeat(39) + end));

  expect(first).not.toBe(second);
});

test.each(['😀', '닭', 'ᾂ'])('stays within 255 bytes when 40 of %s are decomposed', (character) => {
  const name = createMonthFileName('2026-03', character.repeat(40), 'pdf');

  expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
});

test('gives any profile name a file name without reserved characters that a URI can hold', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'./\\:*?"<>|%# \0\n', '\ud83d'),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 40 }), (profileName) => {
      const name = createMonthFileName('2026-03', profileName, 'pdf');

      expect(decodeURIComponent(encodeURIComponent(name))).not.toMatch(
        /[\\/:*?"<>|%#\p{Cc}]|\.\./u,
      );
    }),
    { seed: 1 },
  );
});
