import { waitFor } from '@testing-library/react-native';

import { listRotationDays } from '../domain/rotations';
import { getShiftTypeLabel } from '../domain/shiftTypes';
import type { LocalDate, PlannerData, Rotation } from '../domain/types';
import { buildPlannerData, buildSchedule } from './builders';
import { openDayDetail } from './openDayDetail';
import { renderApp, type RenderAppOptions } from './renderApp';
import { pressButton, pressControl } from './userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openProfiles(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressControl('tab', 'Profiles');
  return app;
}

export async function openProfileEditor(profileName: string, options: RenderAppOptions) {
  const app = await openProfiles(options);
  await pressButton(new RegExp(`^${profileName}, `));
  return app;
}

function buildSingleProfileData(rotations: Rotation[]): PlannerData {
  return buildPlannerData([buildSchedule({ rotations })]);
}

/** Starts the app with one profile, named A, and opens a section of its editor. */
export async function openProfileSection(
  sectionTitle: 'Rotation' | 'Exceptions',
  rotations: Rotation[],
  options: RenderAppOptions = {},
): Promise<App> {
  const app = await openProfileEditor('A', { data: buildSingleProfileData(rotations), ...options });
  await pressButton(new RegExp(`^${sectionTitle}, `));
  return app;
}

/** Starts the app with one profile and presses `buttonName` in the Day detail of `longDate`. */
export async function openDayChange(rotations: Rotation[], longDate: string, buttonName: string) {
  const app = await openDayDetail(buildSingleProfileData(rotations), longDate);
  await pressButton(buttonName);
  return app;
}

/** Returns the title of the first toast. */
export async function waitForToast(app: App): Promise<string | undefined> {
  await waitFor(() => expect(app.toasts).not.toEqual([]));
  return app.toasts[0]?.title;
}

export async function readStoredRotations(app: App): Promise<Rotation[]> {
  return (await app.readStoredData()).schedules[0]?.rotations ?? [];
}

/** Returns the label of each stored day of the first profile, such as "Night" or "Off". */
export async function readStoredLabels(app: App, from: LocalDate, to: LocalDate) {
  const days = listRotationDays(await readStoredRotations(app), { from, to });
  return days.map(({ segments }) => getShiftTypeLabel(segments));
}
