import {
  buildCommitment,
  buildNote,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
} from '../testing/builders';
import { readHousehold } from '../testing/readHousehold';
import { parseBackup } from './parseBackup';
import { parseProfileFile, serializeProfileFile } from './profileFile';
import { serializeBackup } from './serializeBackup';

const EXPORTED_AT_UTC = Date.parse('2026-03-12T09:41Z');

const schedule = buildSchedule({
  rotations: [
    buildRotation([DAY_SHIFT, DAY_OFF], { note: 'SECRET base' }),
    buildRotation([DAY_OFF], { effectiveFrom: '2026-04-01', note: 'SECRET exception' }),
  ],
  commitments: [
    buildCommitment({ title: 'SECRET title', note: 'SECRET private', isPrivate: true }),
    buildCommitment({ title: 'Swim', note: 'SECRET public' }),
  ],
  notes: [buildNote({ text: 'SECRET day' }), buildNote({ text: 'SECRET open', isPrivate: false })],
});
const fileText = serializeProfileFile(schedule, EXPORTED_AT_UTC);
const file = JSON.parse(fileText);

const encodeText = (text) => new TextEncoder().encode(text);
const parseChangedFile = (changes) =>
  parseProfileFile(encodeText(JSON.stringify({ ...file, ...changes })));

test('names the format and version', () => {
  expect(file).toMatchObject({ format: 'shift-planner-profile', version: 1 });
});

test('holds no note and no private title', () => {
  expect(fileText).not.toContain('SECRET');
});

test('sends a private commitment as "Busy" with its times', () => {
  expect(file.commitments[0]).toMatchObject({
    title: 'Busy',
    start: '2026-03-12T10:00',
    end: '2026-03-12T11:00',
  });
});

test('round-trips a schedule without private text', () => {
  const sister = readHousehold().schedules[2];

  const result = parseProfileFile(encodeText(serializeProfileFile(sister, EXPORTED_AT_UTC)));

  expect(result).toEqual({
    ok: true,
    data: { ...sister, profile: { ...sister.profile, sortOrder: 0 } },
  });
});

test('ignores notes and private titles that were added to the file', () => {
  const result = parseChangedFile({ commitments: schedule.commitments });

  expect(result).toEqual(parseChangedFile({}));
});

test('says where a backup belongs', () => {
  const result = parseProfileFile(encodeText(serializeBackup(readHousehold(), EXPORTED_AT_UTC)));

  expect(result).toMatchObject({
    errorCode: 'otherFormat',
    errorMessage: expect.stringContaining('Settings'),
  });
});

test('is refused as a backup, with the screen where it belongs', () => {
  expect(parseBackup(encodeText(fileText))).toMatchObject({
    errorCode: 'otherFormat',
    errorMessage: expect.stringContaining('Profiles'),
  });
});

test('refuses a newer version', () => {
  expect(parseChangedFile({ version: 2 })).toMatchObject({ errorCode: 'newerVersion' });
});

test.each([
  ['a null profile', { profile: null }],
  ['a list of profiles', { profile: [file.profile] }],
  ['an unknown time zone', { profile: { ...file.profile, timeZone: 'Mars/Olympus' } }],
  ['a list of notes', { notes: [] }],
  [
    'a commitment of another profile',
    { commitments: [{ ...file.commitments[0], profileId: 'other' }] },
  ],
  ['a segment of another rotation', { segments: [{ ...file.segments[0], rotationId: 'other' }] }],
])('refuses %s', (_description, changes) => {
  expect(parseChangedFile(changes)).toMatchObject({ ok: false, errorCode: 'invalidData' });
});
