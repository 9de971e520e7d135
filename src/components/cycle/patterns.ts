import type { ShiftType } from '../../domain/types';
import { createSegment } from './shiftForm';

export interface Pattern {
  name: string;
  description: string;
  /** Other names and the trades that use the pattern, for the search. */
  keywords: string;
  /** The times are typical; the user adjusts them. */
  days: readonly ShiftType[];
  /** The weekday on which the cycle usually starts, where 0 is Sunday. */
  startWeekday?: number;
}

const MONDAY = 1;

const TWELVE_HOUR_SHIFTS = {
  D: [createSegment('06:00', '18:00', 'Day')],
  N: [createSegment('18:00', '06:00', 'Night')],
};
const EIGHT_HOUR_SHIFTS = {
  E: [createSegment('07:00', '15:00', 'Early')],
  L: [createSegment('15:00', '23:00', 'Late')],
  N: [createSegment('23:00', '07:00', 'Night')],
};
const DUTY_FROM_SEVEN = { W: [createSegment('07:00', '07:00', 'Duty')] };
const DUTY_FROM_EIGHT = { W: [createSegment('08:00', '08:00', 'Duty')] };

/** `sequence` has one character per day: a key of `shiftTypesByCode`, or "-" for a day off. */
function parseSequence(sequence: string, shiftTypesByCode: Record<string, ShiftType>): ShiftType[] {
  return [...sequence].map((code) => shiftTypesByCode[code] ?? []);
}

/** The most common patterns come first. */
export const PATTERNS: readonly Pattern[] = [
  {
    name: '2 days, 2 nights, 4 off',
    description: '12-hour shifts',
    keywords: 'DDNN 2-2-4 4 on 4 off ambulance nurse',
    days: parseSequence('DDNN----', TWELVE_HOUR_SHIFTS),
  },
  {
    name: '4 on, 4 off',
    description: '12-hour days',
    keywords: '4x4 4/4 four on four off security warehouse',
    days: parseSequence('DDDD----', TWELVE_HOUR_SHIFTS),
  },
  {
    name: 'Pitman (2-2-3)',
    description: '12-hour days, every other weekend off',
    keywords: '223 2-3-2 EOWEO police',
    days: parseSequence('DD--DDD--DD---', TWELVE_HOUR_SHIFTS),
    startWeekday: MONDAY,
  },
  {
    name: 'DuPont',
    description: '12-hour nights and days, then a week off',
    keywords: 'du pont plant refinery factory',
    days: parseSequence('NNNN---DDD-NNN---DDDD-------', TWELVE_HOUR_SHIFTS),
    startWeekday: MONDAY,
  },
  {
    name: '24 on, 48 off',
    description: 'One 24-hour duty in three days',
    keywords: '24/48 ABC firefighter EMS paramedic',
    days: parseSequence('W--', DUTY_FROM_EIGHT),
  },
  {
    name: '6 on, 4 off',
    description: '2 earlies, 2 lates, 2 nights (5-ploegen)',
    keywords: '2-2-2 222 Dutch vijfploegendienst police',
    days: parseSequence('EELLNN----', EIGHT_HOUR_SHIFTS),
  },
  {
    name: '4 days, 4 off, 4 nights, 4 off',
    description: '12-hour shifts',
    keywords: '4 on 4 off 4x4 4/4 four on four off rotating',
    days: parseSequence('DDDD----NNNN----', TWELVE_HOUR_SHIFTS),
  },
  {
    name: 'Panama (2-2-3)',
    description: '4 weeks of days, then 4 weeks of nights',
    keywords: '223 2-3-2 rotating Pitman police',
    days: parseSequence(
      'DD--DDD--DD---'.repeat(2) + 'NN--NNN--NN---'.repeat(2),
      TWELVE_HOUR_SHIFTS,
    ),
    startWeekday: MONDAY,
  },
  {
    name: 'Continental',
    description: '8-hour earlies, lates and nights',
    keywords: '2-2-3 three shift factory',
    days: parseSequence('EELLLNN--EEELLNN---EELLNNN--', EIGHT_HOUR_SHIFTS),
    startWeekday: MONDAY,
  },
  {
    name: 'Southern Swing',
    description: 'A week each of earlies, lates and nights',
    keywords: '7 on 8-hour three shift mill factory',
    days: parseSequence('EEEEEEE--LLLLLLL--NNNNNNN---', EIGHT_HOUR_SHIFTS),
  },
  {
    name: '48 on, 96 off',
    description: 'Two 24-hour duties, then 4 days off',
    keywords: '48/96 2 on 4 off firefighter EMS',
    days: parseSequence('WW----', DUTY_FROM_EIGHT),
  },
  {
    name: '24 on, 72 off',
    description: 'One 24-hour duty in four days',
    keywords: '24/72 ABCD firefighter EMS paramedic',
    days: parseSequence('W---', DUTY_FROM_SEVEN),
  },
  {
    name: 'Kelly',
    description: 'Three 24-hour duties, then 4 days off',
    keywords: 'California swing 3/4 firefighter',
    days: parseSequence('W-W-W----', DUTY_FROM_EIGHT),
  },
  {
    name: '1-1-1-5',
    description: '24 on, 24 off, 24 on, 5 days off',
    keywords: '1115 firefighter',
    days: parseSequence('W-W-----', DUTY_FROM_SEVEN),
  },
  {
    name: 'UK fire (2-2-4)',
    description: 'Two 9-hour days, two 15-hour nights',
    keywords: '9/15 2 days 2 nights 4 off DDNN firefighter wholetime watch',
    days: parseSequence('DDNN----', {
      D: [createSegment('09:00', '18:00', 'Day')],
      N: [createSegment('18:00', '09:00', 'Night')],
    }),
  },
  {
    name: 'Offshore 14/14',
    description: '2 weeks on, 2 weeks off',
    keywords: '2/2 14 on 14 off oil rig hitch',
    days: parseSequence('D'.repeat(14) + '-'.repeat(14), TWELVE_HOUR_SHIFTS),
  },
  {
    name: 'Offshore 14/21',
    description: '2 weeks on, 3 weeks off',
    keywords: '2/3 14 on 21 off oil rig hitch North Sea',
    days: parseSequence('D'.repeat(14) + '-'.repeat(21), TWELVE_HOUR_SHIFTS),
  },
  {
    name: 'FIFO 14/7',
    description: '7 days, 7 nights, 7 off',
    keywords: 'fly-in fly-out 2/1 14 on 7 off mining swing',
    days: parseSequence('DDDDDDDNNNNNNN-------', TWELVE_HOUR_SHIFTS),
  },
  {
    name: '9/80',
    description: 'Every other Friday off, lunch included',
    keywords: '980 nine-day fortnight compressed office',
    days: parseSequence('WWWWF--WWWW---', {
      W: [createSegment('08:00', '18:00', 'Work')],
      F: [createSegment('08:00', '17:00', 'Short')],
    }),
    startWeekday: MONDAY,
  },
  {
    name: '6 on, 4 off (early start)',
    description: 'German 5-Schicht: FFSSNN and 4 off',
    keywords: '2-2-2 222 4 frei Früh Spät Nacht Konti earlies lates nights',
    days: parseSequence('EELLNN----', {
      E: [createSegment('06:00', '14:00', 'Early')],
      L: [createSegment('14:00', '22:00', 'Late')],
      N: [createSegment('22:00', '06:00', 'Night')],
    }),
  },
  {
    name: 'Split shift',
    description: 'Mornings and afternoons, Monday to Friday',
    keywords: 'school bus driver weekdays',
    days: parseSequence('SSSSS--', {
      S: [createSegment('06:00', '10:00', 'Morning'), createSegment('14:00', '17:00', 'Afternoon')],
    }),
    startWeekday: MONDAY,
  },
];
