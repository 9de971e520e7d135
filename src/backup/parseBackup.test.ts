import household from '../testing/fixtures/household.json';
import { readHousehold } from '../testing/readHousehold';
import { parseBackup } from './parseBackup';

const HOUSEHOLD_TEXT = JSON.stringify(household, null, 2);

const parseText = (text) => parseBackup(new TextEncoder().encode(text));

function parseEdited(edit) {
  const file = JSON.parse(HOUSEHOLD_TEXT);
  edit(file);
  return parseText(JSON.stringify(file));
}

function parseWithField(listName, field, value) {
  return parseEdited((file) => (file[listName][0][field] = value));
}

function reverseKeys(_key, value) {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('an accepted file', () => {
  test.each([
    ['a byte order mark', `\uFEFF${HOUSEHOLD_TEXT}`],
    ['CRLF line endings', HOUSEHOLD_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(household, null, '\t')],
    ['another key order', JSON.stringify(household, reverseKeys)],
  ])('can have %s', (_, text) => {
    expect(parseText(text)).toEqual({ ok: true, data: readHousehold() });
  });

  test.each([
    ['profiles', 'isPrivate', (schedule) => schedule.profile, false],
    ['profiles', 'recoverySleepMin', (schedule) => schedule.profile, null],
    ['rotations', 'effectiveFrom', (schedule) => schedule.rotations[0], null],
    ['rotations', 'effectiveUntil', (schedule) => schedule.rotations[0], null],
    ['rotations', 'note', (schedule) => schedule.rotations[0], null],
    ['segments', 'color', (schedule) => schedule.rotations[0].segments[0], null],
    ['commitments', 'untilDate', (schedule) => schedule.commitments[0], null],
    ['commitments', 'note', (schedule) => schedule.commitments[0], null],
    ['notes', 'isPrivate', (schedule) => schedule.notes[0], true],
  ])('gives a null or absent %s.%s its default', (listName, field, getRecord, expected) => {
    const results = [null, undefined].map((value) => parseWithField(listName, field, value));

    expect(results.map(({ data }) => getRecord(data.schedules[0])[field])).toEqual([
      expected,
      expected,
    ]);
  });

  test('can have no profiles', () => {
    const lists = { profiles: [], rotations: [], segments: [], commitments: [], notes: [] };

    expect(parseEdited((file) => Object.assign(file, lists)).data.schedules).toEqual([]);
  });

  test('is ordered by sortOrder', () => {
    const { data } = parseEdited((file) => file.profiles.reverse());

    expect(data.schedules.map(({ profile }) => profile.name)).toEqual(['Me', 'Partner', 'Sister']);
  });

  test('can have brackets and escaped quotes in its text', () => {
    const text = `\\"${'[{'.repeat(200)}\\`;

    expect(parseWithField('notes', 'text', text).data.schedules[0].notes[0].text).toBe(text);
  });
});

describe('a file that is no backup', () => {
  const utf16 = Buffer.from(HOUSEHOLD_TEXT, 'utf16le');
  const encodingMessage =
    'The file is not UTF-8 text. If an editor saved it as UTF-16 or ANSI, save it again as UTF-8.';
  const structureMessage = 'The file has too many lists, or lists nested too deep.';

  test.each([
    ['no bytes', '', 'The file is empty.'],
    ['200 MB', new Uint8Array(200 * 2 ** 20), 'The file is larger than 50 MB.'],
    ['UTF-16', Buffer.concat([Buffer.of(0xff, 0xfe), utf16]), encodingMessage],
    ['UTF-16 without a byte order mark', utf16, encodingMessage],
    ['Latin-1', Buffer.from(HOUSEHOLD_TEXT.replace('Me', 'Zoë'), 'latin1'), encodingMessage],
    ['plain text', 'BEGIN:VCALENDAR', 'The file is not JSON, or it is damaged or cut short.'],
    ['nested lists', '['.repeat(100_000) + ']'.repeat(100_000), structureMessage],
    ['nested objects', '{"a":'.repeat(100_000), structureMessage],
    ['two million lists', `[${'[],'.repeat(2_000_000)}[]]`, structureMessage],
    ['null', 'null', 'The file was not made by this app.'],
    ['a list', '[]', 'The file was not made by this app.'],
    ['another format', '{"format":"other"}', 'The file was not made by this app.'],
    [
      'a shared profile',
      '{"format":"shift-planner-profile"}',
      expect.stringContaining('This is one shared profile.'),
    ],
  ])('is refused with a cause for %s', (_, content, errorMessage) => {
    const result = typeof content === 'string' ? parseText(content) : parseBackup(content);

    expect(result).toMatchObject({ ok: false, errorMessage });
  });
});

test('refuses a newer version before it looks at the content', () => {
  expect(parseText('{"format":"shift-planner-backup","version":2,"teams":[]}')).toEqual({
    ok: false,
    errorCode: 'newerVersion',
    errorMessage: 'The file was made by a newer version of the app. Update the app to open it.',
  });
});

describe('invalid data', () => {
  test.each([
    ['version', '1', '"version" must be the number 1.'],
    [
      'exportedAt',
      'yesterday',
      '"exportedAt": It must be a date and time written as 2026-03-12T09:41:00Z.',
    ],
    ['notes', undefined, '"notes" is missing.'],
    ['notes', {}, 'The notes are not a list.'],
    ['notes', [null], 'Note 1: It must be a set of fields in curly brackets.'],
    ['notes', [[]], 'Note 1: It must be a set of fields in curly brackets.'],
    ['settings', 1, 'Settings: It must be a set of fields in curly brackets.'],
    ['settings', { weekStart: 1 }, 'Settings, "hour24": It is missing.'],
    ['teams', [], '"teams" is not a known field.'],
    ['two\nlines', 1, '"two lines" is not a known field.'],
  ])('in top-level %j set to %j names the cause', (key, value, errorMessage) => {
    expect(parseEdited((file) => (file[key] = value))).toEqual({
      ok: false,
      errorCode: 'invalidData',
      errorMessage,
    });
  });

  test.each([
    ['profiles', 'name', undefined, 'Profile 1, "name": It is missing.'],
    ['profiles', 'age', 40, 'Profile 1, "age": It is not a known field.'],
    ['profiles', 'id', 7, 'Profile 1, "id": An id has 1 to 100 letters, digits or dashes.'],
    ['profiles', 'isPrivate', 'yes', 'Profile 1, "isPrivate": It must be true or false.'],
    ['profiles', 'timeZone', 'Mars/Base', 'Pick a time zone that this phone knows.'],
    ['profiles', 'id', household.profiles[1].id, 'Profile 2 has the same id as an earlier one.'],
    ['rotations', 'anchorDate', '2026-02-30', 'It must be a real date from 1980 to 2100'],
    ['rotations', 'anchorDate', '02/03/2026', 'written as 2026-03-31.'],
    ['segments', 'start', '7:00', 'written as 07:00.'],
    ['commitments', 'start', '2026-03-12T10:00:00', 'written as 2026-03-31T19:00.'],
    ['rotations', 'profileId', 'x', 'Rotation 1 belongs to a profile that is not in the file.'],
    ['segments', 'rotationId', 'x', 'Shift 1 belongs to a rotation that is not in the file.'],
    [
      'segments',
      'cycleDay',
      8,
      'Me, main rotation: A shift is on day 9, but the rotation ends on day 8.',
    ],
    ['segments', 'cycleDay', 1, 'Shifts on the same day cannot overlap (day 2).'],
    ['commitments', 'profileId', 'x', 'Commitment 1 belongs to a profile that is not in the file.'],
    ['notes', 'profileId', 'x', 'Note 1 belongs to a profile that is not in the file.'],
  ])('in %s.%s set to %j names the cause', (listName, field, value, expected) => {
    expect(parseWithField(listName, field, value).errorMessage).toContain(expected);
  });

  test.each([
    [0, 'Me has a second main rotation.'],
    [1, 'Me has a second exception from 2026-03-18.'],
  ])('includes two rotations with the period of rotation %i', (index, expected) => {
    const result = parseEdited(({ rotations }) => rotations.push({ ...rotations[index], id: 'x' }));

    expect(result.errorMessage).toBe(expected);
  });

  test.each(['__proto__', 'constructor', 'toString'])('includes a record key of %s', (key) => {
    const text = HOUSEHOLD_TEXT.replace('"name"', `"${key}": { "isAdmin": true }, "name"`);

    expect(parseText(text).errorMessage).toBe(`Profile 1, "${key}": It is not a known field.`);
  });

  test('includes a top-level key of __proto__', () => {
    const text = HOUSEHOLD_TEXT.replace('{', '{ "__proto__": {},');

    expect(parseText(text).errorMessage).toBe('"__proto__" is not a known field.');
  });

  test('is quoted briefly', () => {
    expect(parseWithField('notes', 'x'.repeat(10_000), 1).errorMessage.length).toBeLessThan(100);
  });
});
