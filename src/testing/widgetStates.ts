import type { PlannerData, Profile, Rotation, Settings } from '../domain/types';
import { buildWidgetSnapshot } from '../widget/buildWidgetSnapshot';
import type { WidgetSnapshot } from '../widget/snapshotTypes';
import {
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from './builders';

/** The app publishes on Thursday 12 March in London and is not opened again. */
export const WIDGET_PUBLISH_TIME = '2026-03-12T09:41:00Z';

export function buildWidgetData(
  rotations: Rotation[],
  profile: Partial<Profile> = {},
  settings: Partial<Settings> = {},
): PlannerData {
  const schedule = buildSchedule({ rotations, profile: { name: 'Me', ...profile } });
  return buildPlannerData([schedule], settings);
}

export function buildLondonSnapshot(data: PlannerData, now = WIDGET_PUBLISH_TIME): WidgetSnapshot {
  return buildWidgetSnapshot(data, Date.parse(now), 'Europe/London');
}

/** Days on 10 and 11 March, nights on 12 and 13 March, then four days off, repeating. */
export const DAYS_AND_NIGHTS = buildWidgetData(
  [buildRotation([DAY_SHIFT, DAY_SHIFT, NIGHT_SHIFT, NIGHT_SHIFT, ...Array(4).fill(DAY_OFF)])],
  { travelBeforeMin: 30 },
);

const SPLIT_SHIFT = [
  buildSegment('11:00', '14:30', { label: 'Lunch' }),
  buildSegment('17:30', '22:00', { label: 'Dinner' }),
];
const THREE_SEGMENTS = [buildSegment('06:00', '10:00', { label: 'Breakfast' }), ...SPLIT_SHIFT];
const LONGEST_LABEL_SHIFT = [buildSegment('12:30', '22:30', { label: 'Emergency department, B2' })];

export interface WidgetState {
  name: string;
  data: PlannerData;
  /** The instant at which the widget is drawn. */
  now: string;
  /** The text of the small widget, in reading order. */
  expectedTexts: string[];
}

/** The cases that the tests of both layouts and the screenshots share. */
export const WIDGET_STATES: WidgetState[] = [
  {
    name: 'one shift',
    data: DAYS_AND_NIGHTS,
    now: WIDGET_PUBLISH_TIME,
    expectedTexts: ['Me', '· Thu 12', 'Night', '19:00–07:00', 'Set off 18:30'],
  },
  {
    name: 'a night still running',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-14T06:59:59Z',
    expectedTexts: ['Me', '· Sat 14', 'Night', 'Until 07:00', 'Then off'],
  },
  {
    name: 'the end of the last night',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-14T07:00:00Z',
    expectedTexts: ['Me', '· Sat 14', 'Off today', 'Next: Day, Wed 18'],
  },
  {
    name: 'the second before midnight',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-17T23:59:59Z',
    expectedTexts: ['Me', '· Tue 17', 'Off today', 'Next: Day, tomorrow'],
  },
  {
    name: 'midnight',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-18T00:00:00Z',
    expectedTexts: ['Me', '· Wed 18', 'Day', '07:00–19:00', 'Set off 06:30'],
  },
  {
    name: 'the last second of a 23-hour day',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-29T22:59:59Z',
    expectedTexts: ['Me', '· Sun 29', 'Night', '19:00–07:00', 'Set off 18:30'],
  },
  {
    name: 'midnight after a clock change',
    data: DAYS_AND_NIGHTS,
    now: '2026-03-29T23:00:00Z',
    expectedTexts: ['Me', '· Mon 30', 'Night', 'Until 07:00', 'Then off'],
  },
  {
    name: 'a profile in another zone',
    data: buildWidgetData([buildOneDayException('2026-03-13', DAY_SHIFT)], {
      timeZone: 'Australia/Sydney',
    }),
    now: WIDGET_PUBLISH_TIME,
    expectedTexts: ['Me', '· Thu 12', 'Day', '20:00–08:00', '12 h'],
  },
  {
    name: 'a split shift',
    data: buildWidgetData([buildRotation([SPLIT_SHIFT, DAY_OFF])]),
    now: WIDGET_PUBLISH_TIME,
    expectedTexts: ['Me', '· Thu 12', 'Lunch + Dinner', '11:00–14:30', '17:30–22:00', '8 h'],
  },
  {
    name: 'three segments in 12-hour time',
    data: buildWidgetData([buildRotation([THREE_SEGMENTS])], {}, { hour24: false }),
    now: WIDGET_PUBLISH_TIME,
    expectedTexts: [
      ...['Me', '· Thu 12', '3 shifts'],
      ...['6:00 am–10:00 am', '11:00 am–2:30 pm', '5:30 pm–10:00 pm'],
    ],
  },
  {
    name: 'long text',
    data: buildWidgetData(
      [buildRotation([LONGEST_LABEL_SHIFT])],
      { name: 'Alexandria' },
      { hour24: false },
    ),
    now: '2026-03-12T23:00:00Z',
    expectedTexts: [
      ...['Alexandria', '· Thu 12', 'Emergency department, B2'],
      ...['12:30 pm–10:30 pm', 'Next: Emerge…nt, B2, tomorrow'],
    ],
  },
  {
    name: 'nothing entered',
    data: buildWidgetData([buildOneDayException('2026-03-12', DAY_SHIFT)]),
    now: '2026-03-13T00:00:00Z',
    expectedTexts: ['Me', '· Fri 13', 'Nothing entered', 'Tap to add shifts'],
  },
  {
    name: 'no profile',
    data: buildPlannerData(),
    now: '2027-01-01T00:00:00Z',
    expectedTexts: ['Add a profile'],
  },
  {
    name: 'the last second before expiry',
    data: DAYS_AND_NIGHTS,
    now: '2026-05-12T22:59:59Z',
    expectedTexts: ['Me', '· Tue 12', 'Off today', 'Next: Day, tomorrow'],
  },
  {
    name: 'expiry',
    data: DAYS_AND_NIGHTS,
    now: '2026-05-12T23:00:00Z',
    expectedTexts: ['Open the app to update'],
  },
];
