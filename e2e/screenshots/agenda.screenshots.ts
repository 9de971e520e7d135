import {
  buildCommitment,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
} from '../../src/testing/builders';
import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

const LONG_TEXT_DATA = buildPlannerData(
  ['1', '2'].map((suffix) =>
    buildSchedule({
      profile: {
        name: `Intensive care unit weekend rota team ${suffix}`,
        timeZone: 'America/Los_Angeles',
      },
      rotations: [
        buildRotation([
          [buildSegment('19:30', '07:45', { label: 'Long night with handover' })],
          DAY_OFF,
        ]),
      ],
      commitments: [
        buildCommitment({
          title:
            'Parents’ evening at the primary school, then dinner with the neighbours next door',
        }),
      ],
    }),
  ),
  { hour24: false },
);

async function openAgenda(page) {
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(page.getByRole('heading', { name: 'Agenda' })).toBeVisible();
}

defineScreenState('agenda', {
  sample: 'household',
  variants: ['narrow', 'wide', 'largeText'],
  async steps(page) {
    await openAgenda(page);
    await page.getByRole('checkbox', { name: 'Sister' }).click();
  },
});

defineScreenState('agenda-long-text', {
  data: LONG_TEXT_DATA,
  variants: ['narrow'],
  steps: openAgenda,
});

defineScreenState('agenda-no-selection', {
  data: buildPlannerData([buildSchedule({ profile: { name: 'Me' } })]),
  async steps(page) {
    await openAgenda(page);
    await page.getByRole('checkbox', { name: 'Me' }).click();
    await expect(page.getByText('No one selected')).toBeVisible();
  },
});
