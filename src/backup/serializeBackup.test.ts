import fc from 'fast-check';

import { buildNote } from '../testing/builders';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';
import {
  createScheduleArbitrary,
  createTextArbitrary,
  PROPERTY_SEED,
} from '../testing/scheduleArbitraries';
import { parseBackup } from './parseBackup';
import { serializeBackup } from './serializeBackup';

const EXPORTED_AT_UTC = Date.parse('2026-03-12T09:41Z');

/** A schedule with arbitrary text in every field that the user types. */
const scheduleArbitrary = fc
  .record({
    schedule: createScheduleArbitrary('2026-03-12', ['UTC', 'Asia/Kolkata', 'Europe/Kyiv']),
    name: createTextArbitrary(39).map((text) => `${text}A`),
    label: createTextArbitrary(24),
    note: createTextArbitrary(500),
  })
  .map(({ schedule: { profile, rotations, commitments }, name, label, note }) => ({
    profile: { ...profile, name },
    rotations: rotations.map((rotation) => ({
      ...rotation,
      note,
      segments: rotation.segments.map((segment) => ({ ...segment, label })),
    })),
    commitments: commitments.map((commitment) => ({ ...commitment, title: name, note })),
    notes: [buildNote({ profileId: profile.id, text: note })],
  }));

test('writes the top-level fields of version 1', () => {
  expect(JSON.parse(serializeBackup(readHousehold(), EXPORTED_AT_UTC))).toEqual({
    format: 'shift-planner-backup',
    version: 1,
    exportedAt: '2026-03-12T09:41:00.000Z',
    profiles: expect.any(Array),
    rotations: expect.any(Array),
    segments: expect.any(Array),
    commitments: expect.any(Array),
    notes: expect.any(Array),
    settings: { weekStart: 1, hour24: true },
  });
});

test('any saved data survives a backup and a restore on another phone', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(scheduleArbitrary, { maxLength: 3 }), async (schedules) => {
      const source = await openTestPlanner();
      for (const schedule of schedules) await source.commands.addSchedule(schedule);

      const text = serializeBackup(source.getData(), EXPORTED_AT_UTC);
      const target = await openTestPlanner(parseBackup(new TextEncoder().encode(text)).data);

      expect(await target.readStoredData()).toEqual(source.getData());
    }),
    { seed: PROPERTY_SEED, numRuns: 60 },
  );
});
