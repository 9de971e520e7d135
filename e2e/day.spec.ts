import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
} from '../src/testing/builders';
import { expect, test } from './support/fixtures';

const NIGHT_WORKER_DATA = buildPlannerData([
  buildSchedule({
    profile: { name: 'A', sleepStart: '12:00', sleepEnd: '13:00' },
    rotations: [
      buildRotation([[buildSegment('22:00', '06:00')], DAY_OFF, DAY_OFF, DAY_OFF], {
        anchorDate: '2026-03-12',
      }),
    ],
  }),
  buildSchedule({ profile: { name: 'B', sleepStart: '12:00', sleepEnd: '13:00' } }),
]);

test('acceptance check 3: an overnight shift ends on the next date', async ({ page, openApp }) => {
  await openApp({ data: NIGHT_WORKER_DATA });

  await page.getByRole('button', { name: /^Thursday 12 March/ }).click();

  await expect(page.getByRole('dialog')).toContainText('22:00 – Fri 13 Mar 06:00');
});

test('acceptance check 3: the morning after an overnight shift is busy', async ({
  page,
  openApp,
}) => {
  await openApp({ data: NIGHT_WORKER_DATA, now: '2026-03-13T00:30Z' });

  await page.getByRole('tab', { name: 'Compare' }).click();

  await expect(page.getByText('06:00–12:00').first()).toBeVisible();
});

test('returns to Day detail with the saved note', async ({ page, openApp }) => {
  await openApp({ sample: 'household' });
  await page.getByRole('button', { name: /^Friday 13 March/ }).click();

  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring keys');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Note, Bring keys' })).toBeInViewport();
});

test('changes a day in two taps from the month', async ({ page, openApp }) => {
  await openApp({ sample: 'household' });

  await page.getByRole('button', { name: /^Monday 16 March/ }).click();
  await page.getByRole('radio', { name: 'Day, 07:00 to 19:00' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: /^Monday 16 March, Day, 07:00/ })).toBeVisible();
});

test('advances the agenda when the app stays open past midnight', async ({
  page,
  app,
  openApp,
}) => {
  await page.clock.install();
  await openApp({ sample: 'household', now: '2026-03-12T23:59Z' });
  await page.getByRole('tab', { name: 'Agenda' }).click();

  await app.updateDevice({ now: '2026-03-13T00:01Z' });
  await page.clock.fastForward('02:00');

  await expect(page.getByRole('heading', { name: 'Today, Friday 13 March' })).toBeVisible();
});
