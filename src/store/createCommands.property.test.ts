import fc from 'fast-check';

import { parseProfileFile, serializeProfileFile } from '../backup/profileFile';
import { createImportedSchedule } from '../backup/profileImport';
import { applyProfileUpdate, previewProfileUpdate } from '../backup/profileUpdate';
import { flattenSchedules } from '../domain/records';
import { replaceCycleDays } from '../domain/shiftTypes';
import { buildNote, buildPlannerData, generateTestId } from '../testing/builders';
import { openTestPlanner } from '../testing/openTestPlanner';
import {
  createCommitmentArbitrary,
  createDateArbitrary,
  createRotationArbitrary,
  createScheduleArbitrary,
  createTextArbitrary,
  PROPERTY_SEED,
  shiftTypeArbitrary,
} from '../testing/scheduleArbitraries';

const CENTER_DATE = '2026-03-12';
const scheduleArbitrary = createScheduleArbitrary(CENTER_DATE, ['UTC']);

/** Each step receives every kind of input and uses what it needs. */
const inputArbitrary = fc.record({
  profileIndex: fc.nat(3),
  itemIndex: fc.nat(7),
  date: createDateArbitrary(CENTER_DATE),
  otherDate: createDateArbitrary(CENTER_DATE),
  days: fc.array(shiftTypeArbitrary, { minLength: 1, maxLength: 3 }),
  text: createTextArbitrary(20),
  rotation: createRotationArbitrary(CENTER_DATE),
  commitment: createCommitmentArbitrary(CENTER_DATE),
  newSchedule: scheduleArbitrary,
});

const getItem = (items, index) => items[index % items.length];

function transferProfile(schedule) {
  return parseProfileFile(new TextEncoder().encode(serializeProfileFile(schedule, 0))).data;
}

/** Steps that edit or delete an item do nothing when the list is empty. */
const STEPS = {
  addSchedule: (commands, { newSchedule }) => commands.addSchedule(newSchedule),
  renameProfile: (commands, { profileId, text }) =>
    commands.updateProfile(profileId, { name: `A${text}` }),
  deleteProfile: (commands, { profileId }) => commands.deleteProfile(profileId),
  moveProfile: (commands, { profileId, itemIndex }) => commands.moveProfile(profileId, itemIndex),
  addRotation: (commands, { profileId, rotation }) =>
    commands.saveRotation({ ...rotation, profileId }),
  editRotation: (commands, { storedRotation, days }) =>
    storedRotation && commands.saveRotation(replaceCycleDays(storedRotation, days, generateTestId)),
  deleteRotation: (commands, { storedRotation }) =>
    storedRotation && commands.deleteRotation(storedRotation),
  assignShift: (commands, { profileId, date, otherDate, days }) =>
    commands.assignShift(profileId, [date, otherDate], days[0]),
  swapDays: (commands, { profileId, date, otherDate }) =>
    commands.swapDays(profileId, date, otherDate),
  revertDay: (commands, { profileId, date }) => commands.revertDayToRotation(profileId, date),
  saveCommitment: (commands, { profileId, commitment }) =>
    commands.saveCommitments([{ ...commitment, profileId }]),
  deleteCommitment: (commands, { storedCommitment }) =>
    storedCommitment && commands.deleteCommitment(storedCommitment),
  addNote: (commands, { profileId, text }) => commands.saveNote(buildNote({ profileId, text })),
  editNote: (commands, { storedNote, text }) =>
    storedNote && commands.saveNote({ ...storedNote, text }),
  deleteNote: (commands, { storedNote }) => storedNote && commands.deleteNote(storedNote),
  undoToInitial: (commands, { profileId, initialSchedule }) =>
    commands.updateSchedule(profileId, (schedule) => initialSchedule ?? schedule),
  importCopy: (commands, { schedule, schedules }) =>
    commands.addSchedule(
      createImportedSchedule(transferProfile(schedule), schedules, generateTestId),
    ),
  importUpdate: (commands, { profileId, schedule, schedules, initialSchedule = schedule }) =>
    commands.updateSchedule(profileId, (stored) => {
      const update = previewProfileUpdate(stored, transferProfile(initialSchedule), schedules);
      return applyProfileUpdate(update, new Set(), generateTestId);
    }),
  updateSettings: (commands, { itemIndex }) =>
    commands.updateSettings({ weekStart: itemIndex % 2 }),
  restore: (commands, { newSchedule }) => commands.replaceData(buildPlannerData([newSchedule])),
};

async function runSteps(schedules, steps) {
  const initialData = buildPlannerData(schedules);
  const planner = await openTestPlanner(initialData);
  for (const [name, input] of steps) {
    const schedule = getItem(planner.getData().schedules, input.profileIndex);
    if (!schedule) break;
    await STEPS[name](planner.commands, {
      ...input,
      schedule,
      schedules: planner.getData().schedules,
      profileId: schedule.profile.id,
      initialSchedule: initialData.schedules.find(
        ({ profile }) => profile.id === schedule.profile.id,
      ),
      storedRotation: getItem(schedule.rotations, input.itemIndex),
      storedCommitment: getItem(schedule.commitments, input.itemIndex),
      storedNote: getItem(schedule.notes, input.itemIndex),
    });
  }
  return planner;
}

function assertAfterRandomSteps(assertion) {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), inputArbitrary);
  return fc.assert(
    fc.asyncProperty(
      fc.array(scheduleArbitrary, { minLength: 2, maxLength: 3 }),
      fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
      async (schedules, steps) => assertion(await runSteps(schedules, steps)),
    ),
    { seed: PROPERTY_SEED, numRuns: 60 },
  );
}

test('the store equals a fresh load after any sequence of commands', () =>
  assertAfterRandomSteps(async ({ getData, readStoredData }) => {
    expect(await readStoredData()).toEqual(getData());
  }));

test('no row is orphaned after any sequence of commands', () =>
  assertAfterRandomSteps(async ({ getData, connection }) => {
    for (const [table, records] of Object.entries(flattenSchedules(getData().schedules))) {
      const rows = await connection.executeQuery(`SELECT id FROM ${table}`, []);
      expect(rows).toHaveLength(records.length);
    }
  }));
