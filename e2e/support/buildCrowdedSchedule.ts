import { getMonthRange, listDates } from '../../src/domain/dates';
import type { Profile, Schedule } from '../../src/domain/types';
import {
  buildCommitment,
  buildNote,
  buildOneDayException,
  buildRotation,
  buildSchedule,
  buildSegment,
} from '../../src/testing/builders';

const LONGEST_NAME = 'Wilhelmina Montgomery-Whitworth Mwangi 2';
const LONGEST_LABEL = 'Women’s Medical Ward, W2';
export const LONGEST_TITLE =
  'Meeting with the whole management team about moving the summer rota forward, END';

/** Returns a note of 500 characters that ends with `marker`. */
function createLongestNote(marker: string): string {
  return `${'Remember the handover. '.repeat(22).slice(0, 499 - marker.length)} ${marker}`;
}

/** March 2026 with three segments a day, the longest texts, and more than a cell can hold. */
export function buildCrowdedSchedule(profile: Partial<Profile> = {}): Schedule {
  const nightShift = [buildSegment('22:30', '10:30', { label: LONGEST_LABEL })];
  const tripleShift = [
    buildSegment('10:30', '12:30', { label: 'Breakfast' }),
    buildSegment('12:45', '14:15', { label: LONGEST_LABEL }),
    buildSegment('22:30', '00:30', { label: '🌙🌙🌙🌙🌙🌙🌙🌙🌙🌙' }),
  ];
  const splitShift = [buildSegment('06:00', '10:00'), buildSegment('16:00', '20:00')];
  return buildSchedule({
    profile: { name: LONGEST_NAME, ...profile },
    rotations: [
      buildRotation([tripleShift, nightShift, splitShift, []]),
      buildOneDayException('2026-03-17', tripleShift),
      buildOneDayException('2026-03-18', nightShift),
      buildOneDayException('2026-03-19', []),
    ],
    commitments: [
      buildCommitment({ title: LONGEST_TITLE, note: createLongestNote('COMMITMENT-END') }),
      buildCommitment({ title: 'Trip', start: '2026-03-19T18:00', end: '2026-03-22T12:00' }),
      ...['Gym', 'School run', 'W'.repeat(80), '会議会議会議会議会議会議'].map((title) =>
        buildCommitment({
          title,
          start: '2026-03-01T10:30',
          end: '2026-03-01T12:45',
          repeatWeekdays: [2],
        }),
      ),
    ],
    notes: listDates(getMonthRange('2026-03')).map((date) =>
      buildNote({ date, text: createLongestNote(`END${date.replaceAll('-', '')}`) }),
    ),
  });
}
