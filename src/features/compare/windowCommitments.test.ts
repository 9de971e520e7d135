import fc from 'fast-check';

import { expandCommitments } from '../../domain/commitments';
import { MS_PER_MINUTE } from '../../domain/times';
import { buildProfile } from '../../testing/builders';
import { createWindowCommitment, sliceWindow } from './windowCommitments';

const LONDON = 'Europe/London';

function parseInterval(start, end) {
  return { startUtc: Date.parse(start), endUtc: Date.parse(end) };
}

describe('createWindowCommitment', () => {
  test("stores the wall times of the profile's zone", () => {
    const profile = buildProfile({ timeZone: 'Australia/Sydney' });
    const interval = parseInterval('2026-03-14T20:00Z', '2026-03-14T22:00Z');

    expect(createWindowCommitment('id', profile, 'Call', interval)).toMatchObject({
      profileId: profile.id,
      start: '2026-03-15T07:00',
      end: '2026-03-15T09:00',
    });
  });

  // In London 01:00–02:00 occurs at 00:00Z and again at 01:00Z on 25 October 2026.
  test('moves an end in the second occurrence of a repeated hour to the end of that hour', () => {
    const interval = parseInterval('2026-10-25T00:45Z', '2026-10-25T01:15Z');

    expect(createWindowCommitment('id', buildProfile(), 'Call', interval)).toMatchObject({
      start: '2026-10-25T01:45',
      end: '2026-10-25T02:00',
    });
  });

  test.each(['2026-03-29', '2026-10-25'])('covers any interval near the change on %s', (date) => {
    const profile = buildProfile();
    const checkCoverage = (startMinute, durationMin) => {
      const startUtc = Date.parse(date) + startMinute * MS_PER_MINUTE;
      const endUtc = startUtc + durationMin * MS_PER_MINUTE;
      const commitments = [createWindowCommitment('id', profile, 'Call', { startUtc, endUtc })];

      const [occurrence] = expandCommitments({ profile, commitments }, { from: date, to: date });

      expect(occurrence.startUtc).toBeLessThanOrEqual(startUtc);
      expect(occurrence.endUtc).toBeGreaterThanOrEqual(endUtc);
    };

    fc.assert(fc.property(fc.nat(180), fc.integer({ min: 1, max: 180 }), checkCoverage), {
      seed: 1,
    });
  });
});

describe('sliceWindow', () => {
  const overnightWindow = parseInterval('2026-03-14T20:00Z', '2026-03-15T02:00Z');

  test('puts a time after midnight on the next date', () => {
    expect(sliceWindow(overnightWindow, { start: '23:00', end: '01:00' }, LONDON)).toEqual({
      ok: true,
      interval: parseInterval('2026-03-14T23:00Z', '2026-03-15T01:00Z'),
    });
  });

  test.each([
    ['19:59', '22:00', 'start'],
    ['21:00', '02:01', 'end'],
    ['01:00', '23:00', 'end'],
    ['21:00', '21:00', 'end'],
  ])('rejects %s to %s at the %s', (start, end, field) => {
    expect(sliceWindow(overnightWindow, { start, end }, LONDON)).toEqual({ ok: false, field });
  });

  test('keeps a whole window that starts and ends at the same repeated time', () => {
    const interval = parseInterval('2026-10-25T00:30Z', '2026-10-25T01:30Z');

    expect(sliceWindow(interval, { start: '01:30', end: '01:30' }, LONDON)).toEqual({
      ok: true,
      interval,
    });
  });
});
