import {
  buildPlannerData,
  buildRotation,
  buildSchedule,
  DAY_OFF,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../src/testing/builders';
import { DEFAULT_NOW } from '../src/testing/defaultDevice';
import { buildWidgetView } from '../src/widget/buildWidgetView';
import { dragCardAbove } from './pages/profileCards';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const data = buildPlannerData([
  buildSchedule({ profile: { name: 'A' }, rotations: [buildRotation([DAY_SHIFT])] }),
  buildSchedule({ profile: { name: 'B' }, rotations: [buildRotation([NIGHT_SHIFT, DAY_OFF])] }),
]);

async function readWidgetLabel(app: PreviewApp): Promise<string> {
  const snapshot = await app.getWidgetSnapshot();
  return buildWidgetView(snapshot, Date.parse(DEFAULT_NOW), 'light').accessibilityLabel;
}

test("acceptance check 11: the widget shows B's today after B is moved to the top", async ({
  page,
  app,
  openApp,
}) => {
  await openApp({ data });
  await expect.poll(() => readWidgetLabel(app)).toContain('A, Thu 12, Day, 07:00 to 19:00');
  await page.getByRole('tab', { name: 'Profiles' }).click();

  await dragCardAbove(page, 'B', 'A');

  await expect.poll(() => readWidgetLabel(app)).toContain('B, Thu 12, Night, 19:00 to 07:00');
});

test('uses a zone that changed while the app was in the background', async ({ app, openApp }) => {
  await openApp({ data });

  await app.returnToForeground({ timeZone: 'Europe/Madrid' });

  await expect.poll(() => readWidgetLabel(app)).toContain('Day, 08:00 to 20:00');
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('draws the published snapshot beside the app', async ({ page }) => {
    await page.goto(`/?sample=household&now=${DEFAULT_NOW}&timeZone=Europe/London&hour24=true`);

    const widget = page.getByRole('group', { name: 'Small widget, light' });
    await widget.waitFor();

    await expect(widget).toContainText('Night19:00–07:00');
  });
});
