import type { Schedule } from '../domain/types';
import { buildSchedule } from '../testing/builders';
import {
  buildMarkedSchedule,
  findPrivateMarkers,
  PRIVATE_MARKERS,
} from '../testing/buildMarkedSchedule';
import { buildMonthHtml } from './monthHtml';
import { buildMonthIcs } from './monthIcs';
import { getPageLayout } from './pageLayout';
import { selectExportedSchedules } from './privacy';

const OPTIONS = {
  month: '2026-03',
  exportedAtUtc: Date.parse('2026-03-12T09:41Z'),
  reminderLeadMin: 30,
  weekStart: 1,
  hour24: true,
  pageLayout: getPageLayout('GB', 'landscape'),
} as const;

const onePerson = [buildMarkedSchedule()];
const twoPeople = [buildSchedule(), buildMarkedSchedule()];

describe.each([
  ['the PDF of one profile', buildMonthHtml, onePerson],
  ['the PDF of several profiles', buildMonthHtml, twoPeople],
  ['the ICS of one profile', buildMonthIcs, onePerson],
  ['the ICS of several profiles', buildMonthIcs, twoPeople],
])('%s', (_, buildFile, schedules) => {
  const exportFile = (includePrivateData: boolean, exported: Schedule[] = schedules) =>
    buildFile(exported, { ...OPTIONS, includePrivateData });

  test('holds no private marker by default', () => {
    expect(findPrivateMarkers(exportFile(false))).toEqual([]);
  });

  test('holds every private marker on request', () => {
    expect(findPrivateMarkers(exportFile(true))).toEqual(Object.values(PRIVATE_MARKERS));
  });

  test('keeps a public commitment by default', () => {
    expect(exportFile(false)).toContain('Choir');
  });

  test('does not reveal that notes or private commitments exist', () => {
    const schedulesWithoutThem = schedules.map((schedule) => ({
      ...schedule,
      commitments: schedule.commitments.filter(({ isPrivate }) => !isPrivate),
      notes: [],
    }));

    expect(exportFile(false)).toBe(exportFile(false, schedulesWithoutThem));
  });
});

describe('selectExportedSchedules', () => {
  const publicSchedule = buildSchedule();
  const privateSchedule = buildSchedule({ profile: { isPrivate: true } });
  const schedules = [publicSchedule, privateSchedule];

  test('leaves a private profile out of all profiles', () => {
    expect(selectExportedSchedules(schedules, null)).toEqual([publicSchedule]);
  });

  test('selects a private profile by its id', () => {
    expect(selectExportedSchedules(schedules, privateSchedule.profile.id)).toEqual([
      privateSchedule,
    ]);
  });
});
