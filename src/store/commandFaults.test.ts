import { createImportedSchedule } from '../backup/profileImport';
import { applyProfileUpdate, previewProfileUpdate } from '../backup/profileUpdate';
import {
  buildCommitment,
  buildNote,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  generateTestId,
  NIGHT_SHIFT,
} from '../testing/builders';
import { openObservedDatabase } from '../testing/openObservedDatabase';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';

const [me, partner] = readHousehold().schedules;
const profileId = me.profile.id;
const newSchedule = buildSchedule({
  rotations: [buildRotation([DAY_SHIFT, DAY_OFF])],
  commitments: [buildCommitment()],
  notes: [buildNote()],
});
const leave = { profileId, effectiveFrom: '2026-03-16', effectiveUntil: '2026-03-25' };

const ARGUMENTS_BY_COMMAND = {
  addSchedule: [newSchedule],
  updateSchedule: [profileId, (schedule) => ({ ...schedule, rotations: [], notes: [] })],
  updateProfile: [profileId, { name: 'Renamed' }],
  deleteProfile: [profileId],
  moveProfile: [profileId, 2],
  saveRotation: [buildRotation([DAY_OFF], leave)],
  deleteRotation: [me.rotations[0]],
  assignShift: [profileId, ['2026-03-19', '2026-03-24'], NIGHT_SHIFT],
  swapDays: [profileId, '2026-03-02', '2026-03-08'],
  revertDayToRotation: [profileId, '2026-03-19'],
  saveCommitments: [[me, partner].map(({ profile }) => buildCommitment({ profileId: profile.id }))],
  deleteCommitment: [me.commitments[0]],
  saveNote: [buildNote({ profileId })],
  deleteNote: [me.notes[0]],
  updateSettings: [{ hour24: false }],
  replaceData: [buildPlannerData([newSchedule], { weekStart: 0 })],
};

const incoming = buildSchedule({ ...newSchedule, profile: me.profile });
const importedCopy = createImportedSchedule(me, [me], generateTestId);

function mergeIncoming(stored) {
  const update = previewProfileUpdate(stored, incoming, [stored]);
  return applyProfileUpdate(update, new Set([me.commitments[0].id]), generateTestId);
}

const CASES = [
  ...Object.entries(ARGUMENTS_BY_COMMAND).map(([name, args]) => [name, name, args]),
  ['importing a profile as a copy', 'addSchedule', [importedCopy]],
  ['importing a profile as an update', 'updateSchedule', [profileId, mergeIncoming]],
];

async function openHousehold() {
  const database = await openObservedDatabase();
  const planner = await openTestPlanner(readHousehold(), database.connection);
  database.resetObservation();
  return { ...database, ...planner };
}

test('the table covers every command', async () => {
  const { commands } = await openTestPlanner();

  expect(Object.keys(ARGUMENTS_BY_COMMAND).sort()).toEqual(Object.keys(commands).sort());
});

describe.each([
  ['the transaction stays open', false],
  ['SQLite has rolled back by itself', true],
])('when a statement fails and %s', (_, rollsBack) => {
  test.each(CASES)(
    '%s rejects and changes nothing, from BEGIN to COMMIT',
    async (_title, name, args) => {
      const dryRun = await openHousehold();
      await dryRun.commands[name](...args);
      const planner = await openHousehold();

      expect([dryRun.statements[0], dryRun.statements.at(-1)]).toEqual(['begin', 'commit']);
      for (const index of dryRun.statements.keys()) {
        planner.resetObservation({ index, rollsBack });
        await expect(planner.commands[name](...args)).rejects.toThrow();
        planner.resetObservation();
        expect(planner.getData()).toEqual(readHousehold());
        expect(await planner.readStoredData()).toEqual(readHousehold());
      }
    },
  );

  test('the commands queued behind it are still written', async () => {
    const { commands, resetObservation, readStoredData } = await openHousehold();
    resetObservation({ index: 1, rollsBack });

    await Promise.allSettled([
      commands.updateProfile(profileId, { name: 'Failed' }),
      commands.updateProfile(profileId, { travelAfterMin: 45 }),
    ]);

    const { profile } = (await readStoredData()).schedules[0];
    expect(profile).toMatchObject({ name: 'Me', travelAfterMin: 45 });
  });
});

test('subscribers hear of a change only after its commit', async () => {
  const { commands, dataStore, statements } = await openHousehold();
  const lastStatements = [];
  dataStore.subscribe(() => lastStatements.push(statements.at(-1)));

  await commands.deleteProfile(profileId);

  expect(lastStatements).toEqual(['commit']);
});
