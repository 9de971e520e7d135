import {
  buildOneDayException,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../src/testing/builders';
import { PROFILE_COLORS } from '../../src/domain/profiles';
import { CalendarPage } from '../pages/CalendarPage';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const LONG_LABEL_SHIFT = [buildSegment('19:30', '08:15', { label: 'Intensive care overnight' })];
const THREE_SEGMENT_SHIFT = [
  buildSegment('05:30', '09:00', { label: 'School run' }),
  buildSegment('11:30', '14:00', { label: 'Midday' }),
  buildSegment('16:30', '20:00', { label: 'Evening' }),
];

const twelveProfiles = Array.from({ length: 12 }, (_, index) =>
  buildSchedule({
    profile: {
      name: `Alexandria Featherstonehaugh-Whitmore ${index + 1}`,
      color: PROFILE_COLORS[index % PROFILE_COLORS.length],
      timeZone: index === 0 ? 'America/New_York' : 'Europe/London',
      travelBeforeMin: 45,
    },
    rotations: [
      buildRotation([
        THREE_SEGMENT_SHIFT,
        DAY_SHIFT,
        LONG_LABEL_SHIFT,
        ...Array(index + 1).fill(DAY_OFF),
      ]),
    ],
  }),
);

const nurse = buildSchedule({
  profile: { name: 'Amara' },
  rotations: [
    buildOneDayException('2026-03-02', DAY_SHIFT),
    buildOneDayException('2026-03-03', DAY_SHIFT),
    buildOneDayException('2026-03-06', NIGHT_SHIFT),
    buildOneDayException('2026-03-07', NIGHT_SHIFT),
    buildOneDayException('2026-03-10', DAY_OFF),
  ],
});

defineScreenState('calendar-month', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  steps: (page) => expect(page.getByText('Night in 9 h 19 min')).toBeVisible(),
});

defineScreenState('calendar-all-profiles', {
  sample: 'household',
  variants: ['narrow'],
  async steps(page) {
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText('Next time all are free')).toBeVisible();
  },
});

defineScreenState('calendar-longest-text', {
  data: buildPlannerData(twelveProfiles, { weekStart: 0, hour24: false }),
  now: '2026-09-15T09:41Z',
  variants: ['narrow', 'largeText'],
  steps: (page) => expect(page.getByText('Shown in New York time')).toBeVisible(),
});

defineScreenState('calendar-twelve-profiles', {
  data: buildPlannerData(twelveProfiles),
  async steps(page) {
    await page.getByRole('radio', { name: 'All', exact: true }).click();
    await page.getByRole('button', { name: 'Next month' }).click();
    await expect(page.getByText('Find time together')).toBeVisible();
  },
});

defineScreenState('calendar-no-shifts', {
  data: buildPlannerData([buildSchedule({ profile: { name: 'Amara' } })]),
  variants: ['narrow', 'largeText'],
  steps: (page) => expect(page.getByText('No shifts yet')).toBeVisible(),
});

defineScreenState('calendar-unknown-days', {
  data: buildPlannerData([nurse]),
  steps: (page) => expect(page.getByText('No upcoming shifts')).toBeVisible(),
});

defineScreenState('calendar-totals', {
  data: buildPlannerData([nurse]),
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await page.getByRole('button', { name: /^Totals/ }).click();
    await expect(page.getByRole('dialog', { name: 'Totals' })).toBeVisible();
  },
});

defineScreenState('calendar-profile-picker', {
  sample: 'household',
  async steps(page) {
    await page.getByRole('radio', { name: 'All' }).click();
    await new CalendarPage(page).openMonthEditor();
    await expect(page.getByRole('dialog', { name: 'Paint whose month?' })).toBeVisible();
  },
});

defineScreenState('calendar-month-editor', {
  data: buildPlannerData([nurse]),
  variants: ['narrow', 'largeText'],
  async steps(page) {
    const calendar = new CalendarPage(page);
    await calendar.openMonthEditor();
    await calendar.assignShift('Early', ['13 March', '14 March', '17 March']);
    await expect(calendar.getCell('17 March')).toHaveAccessibleName(/Early/);
  },
});

defineScreenState('calendar-year', {
  sample: 'household',
  variants: ['narrow', 'largeText'],
  async steps(page) {
    await page.getByRole('button', { name: 'Year view' }).click();
    await expect(page.getByRole('button', { name: /^December 2026/ })).toBeVisible();
  },
});
