// The Metro entry point of hermesRuntime.test.ts. Each scenario returns JSON-serializable output.
import { parseBackup } from '../src/backup/parseBackup';
import { parseProfileFile, serializeProfileFile } from '../src/backup/profileFile';
import { createImportedSchedule } from '../src/backup/profileImport';
import { applyProfileUpdate, previewProfileUpdate } from '../src/backup/profileUpdate';
import { serializeBackup } from '../src/backup/serializeBackup';
import { findFreeWindows } from '../src/domain/freeWindows';
import { findNextFreeWindow } from '../src/domain/nextFreeWindow';
import { expandShifts } from '../src/domain/shifts';
import type { IdGenerator, Schedule } from '../src/domain/types';
import { removeUnstorableCharacters } from '../src/domain/validation/fieldTypes';
import { createAvailability } from '../src/export/availability';
import { buildAvailabilityHtml } from '../src/export/availabilityHtml';
import { buildAvailabilityText, buildWindowText } from '../src/export/availabilityText';
import { createMonthFileName, createProfileFileName } from '../src/export/fileNames';
import { buildMonthHtml } from '../src/export/monthHtml';
import { buildMonthIcs } from '../src/export/monthIcs';
import { getPageLayout } from '../src/export/pageLayout';
import { buildWindowIcs } from '../src/export/windowIcs';
import type { Services } from '../src/platform/services';
import { openPlanner } from '../src/store/openPlanner';
import { buildCommitment, buildNote, buildRotation, NIGHT_SHIFT } from '../src/testing/builders';
import { readHousehold } from '../src/testing/readHousehold';
import { buildIosTimeline } from '../src/widget/buildIosTimeline';
import { buildWidgetSnapshot } from '../src/widget/buildWidgetSnapshot';

const NOW_UTC = Date.parse('2026-03-12T09:41Z');
const TIME_ZONE = 'Europe/London';
/** Includes the clock change of 29 March. */
const RANGE = { from: '2026-03-12', to: '2026-04-05' } as const;
const MONTH_SELECTION = { month: '2026-03', includePrivateData: true } as const;
const UNUSUAL_TEXT = `<b>&é\n${'🌙'.repeat(30)}`;

const encodeText = (text: string) => new TextEncoder().encode(text);

function createIdGenerator(): IdGenerator {
  let idCount = 0;
  return () => `generated-${(idCount += 1)}`;
}

function readSchedules(): [Schedule, ...Schedule[]] {
  const [first, ...others] = readHousehold().schedules;
  if (!first) throw new RangeError('Expected a schedule in the household sample');
  const note = buildNote({ id: 'note', profileId: first.profile.id, text: UNUSUAL_TEXT });
  return [{ ...first, notes: [...first.notes, note] }, ...others];
}

function buildAvailability() {
  const schedules = readSchedules();
  return createAvailability({
    profiles: schedules.map(({ profile }) => profile),
    windows: findFreeWindows(schedules, { ...RANGE, minMinutes: 60 }, TIME_ZONE),
    range: RANGE,
    timeZone: TIME_ZONE,
    hour24: false,
  });
}

async function runCommands(services: Services) {
  const { commands, dataStore } = await openPlanner(services);
  const [schedule, ...otherSchedules] = readSchedules();
  const profileId = schedule.profile.id;
  const note = buildNote({ profileId, text: UNUSUAL_TEXT });
  const commitment = buildCommitment({ profileId, repeatWeekdays: [1, 4] });
  const exception = buildRotation([NIGHT_SHIFT], { profileId, effectiveFrom: '2027-01-04' });

  await commands.replaceData({ ...readHousehold(), schedules: otherSchedules });
  await commands.addSchedule(schedule);
  await commands.moveProfile(profileId, 0);
  await commands.updateProfile(profileId, { name: 'Renamed' });
  await commands.saveRotation(exception);
  await commands.deleteRotation(exception);
  await commands.assignShift(profileId, ['2026-03-15', '2026-03-16'], NIGHT_SHIFT);
  await commands.swapDays(profileId, '2026-03-16', '2026-03-17');
  await commands.revertDayToRotation(profileId, '2026-03-15');
  await commands.saveCommitments([commitment]);
  await commands.deleteCommitment(commitment);
  await commands.saveNote(note);
  await commands.deleteNote(note);
  await commands.updateSettings({ hour24: false });
  for (const { profile } of otherSchedules) await commands.deleteProfile(profile.id);
  return [dataStore.getState(), (await openPlanner(services)).dataStore.getState()];
}

const SCENARIOS: Record<string, (services: Services) => unknown> = {
  shifts: () => readSchedules().map((schedule) => expandShifts(schedule, RANGE)),
  freeWindows: () => buildAvailability().windows,
  nextFreeWindow: () =>
    findNextFreeWindow(readSchedules(), NOW_UTC, { minMinutes: 600 }, TIME_ZONE),
  unstorableCharacters: () => removeUnstorableCharacters('a\0\uFEFF\uD83C🌙b'),
  backup() {
    const text = serializeBackup({ ...readHousehold(), schedules: readSchedules() }, NOW_UTC);
    return parseBackup(encodeText(`\uFEFF${text}`));
  },
  invalidBackups() {
    const text = serializeBackup(readHousehold(), NOW_UTC);
    return [
      Uint8Array.of(0x22, 0xff, 0x22),
      encodeText(text.slice(0, 500)),
      encodeText(text.replace('Europe/London', 'Europe/Nowhere')),
      encodeText(text.replace('"cycleLength"', '"unknownKey"')),
    ].map((bytes) => parseBackup(bytes));
  },
  profileFile() {
    const schedules = readSchedules();
    const result = parseProfileFile(encodeText(serializeProfileFile(schedules[0], NOW_UTC)));
    if (!result.ok) throw new Error(`parseProfileFile failed: ${result.errorMessage}`);
    const update = previewProfileUpdate(schedules[0], result.data, schedules);
    return [
      createImportedSchedule(result.data, schedules, createIdGenerator()),
      applyProfileUpdate(update, new Set(), createIdGenerator()),
    ];
  },
  commands: runCommands,
  widget: () => buildIosTimeline(buildWidgetSnapshot(readHousehold(), NOW_UTC, TIME_ZONE)),
  monthIcs: () =>
    buildMonthIcs(readSchedules(), {
      ...MONTH_SELECTION,
      exportedAtUtc: NOW_UTC,
      reminderLeadMin: 30,
    }),
  monthHtml() {
    const { settings } = readHousehold();
    const pageLayout = getPageLayout('GB', 'landscape');
    const options = { ...MONTH_SELECTION, ...settings, pageLayout };
    const schedules = readSchedules();
    return [buildMonthHtml([schedules[0]], options), buildMonthHtml(schedules, options)];
  },
  availabilityHtml: () =>
    buildAvailabilityHtml(buildAvailability(), getPageLayout('US', 'portrait')),
  availabilityText: () => buildAvailabilityText(buildAvailability()),
  sharedWindows() {
    const availability = buildAvailability();
    return availability.windows.flatMap((freeWindow) => [
      buildWindowText(availability, freeWindow),
      buildWindowIcs(availability, freeWindow, NOW_UTC),
    ]);
  },
  fileNames: () => [
    createMonthFileName('2026-03', UNUSUAL_TEXT, 'pdf'),
    createProfileFileName(UNUSUAL_TEXT),
  ],
};

// A Metro bundle has no exports.
Object.assign(globalThis, { hermesScenarios: SCENARIOS });
