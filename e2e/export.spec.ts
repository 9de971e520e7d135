import {
  buildNote,
  buildPlannerData,
  buildRotation,
  buildSchedule,
  buildSegment,
  DAY_OFF,
} from '../src/testing/builders';
import { parseIcsEvents } from '../src/testing/parseIcsEvents';
import { ExportPage } from './pages/ExportPage';
import { expect, test } from './support/fixtures';

const OFFICE_DAY = [buildSegment('09:00', '17:00')];

const data = buildPlannerData([
  buildSchedule({
    rotations: [buildRotation([OFFICE_DAY, OFFICE_DAY, DAY_OFF, DAY_OFF])],
    notes: [buildNote({ text: 'Ask about the pay rise' })],
  }),
]);

test('acceptance check 7: a private note is in the PDF only with the toggle on', async ({
  page,
  app,
  openApp,
  printPdf,
}) => {
  const exportPage = new ExportPage(page);
  await openApp({ data });
  await exportPage.openFromCalendar();

  await exportPage.generateButton.click();
  const defaultPdf = await printPdf(await app.waitForSharedFile(0));
  await exportPage.privateNotesSwitch.click();
  await exportPage.generateButton.click();
  const privatePdf = await printPdf(await app.waitForSharedFile(1));

  expect(defaultPdf.text).toContain('09:00–17:00');
  expect(defaultPdf.text).not.toContain('pay rise');
  expect(privatePdf.text).toContain('Ask about the pay rise');
});

test('acceptance check 9: the ICS events match the shifts in count and time', async ({
  page,
  app,
  openApp,
}) => {
  const exportPage = new ExportPage(page);
  await openApp({ data });
  await exportPage.openFromCalendar();

  await exportPage.selectFormat('ICS file');
  await exportPage.generateButton.click();
  const file = await app.waitForSharedFile();

  const winterDays = '02 03 06 07 10 11 14 15 18 19 22 23 26 27'.split(' ');
  expect(file.name).toBe('Shifts 2026-03 A.ics');
  expect(parseIcsEvents(file.content).map(({ start, end }) => [start, end])).toEqual([
    ...winterDays.map((day) => [`2026-03-${day}T09:00:00Z`, `2026-03-${day}T17:00:00Z`]),
    ['2026-03-30T08:00:00Z', '2026-03-30T16:00:00Z'],
    ['2026-03-31T08:00:00Z', '2026-03-31T16:00:00Z'],
  ]);
});

test('shares the file on a second try after a failed write', async ({ page, app, openApp }) => {
  const exportPage = new ExportPage(page);
  await openApp({ data, failures: ['fileWrite'] });
  await exportPage.openFromCalendar();
  await exportPage.generateButton.click();
  await expect(app.toast).toHaveText('Could not create file');

  await app.updateDevice({ failures: [] });
  await exportPage.generateButton.click();
  await app.waitForSharedFile();

  expect(await app.getSharedFiles()).toMatchObject([{ name: 'Shifts 2026-03 A.pdf' }]);
});
