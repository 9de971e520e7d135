import { waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';

import { readHousehold } from '../../testing/readHousehold';
import { renderCompare } from '../../testing/renderCompare';
import { pressButton } from '../../testing/userActions';

test('shares the list as text', async () => {
  const app = await renderCompare();

  await pressButton('Share list as text');

  expect(app.sharedTexts).toEqual([
    expect.stringContaining('Thu 12 Mar, 11:00–13:45 (2 h 45 min)\nSat 14 Mar, 14:00–22:30'),
  ]);
});

test('shares one window as text without the name of a private profile', async () => {
  const data = readHousehold();
  data.schedules[2].profile.isPrivate = true;
  const app = await renderCompare({ data });

  await pressButton(/^Saturday 14 March, 14:00/);
  await pressButton(/^Share as text/);

  expect(app.sharedTexts).toEqual([
    'Free together: Me, Partner and Private profile\nSat 14 Mar 2026, 14:00–22:30 (8 h 30 min)\nTimes are in London time',
  ]);
});

test('shares one window as one calendar event', async () => {
  const app = await renderCompare();

  await pressButton(/^Longest time together/);
  await pressButton(/^Share as calendar event/);

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  const events = ICAL.Component.fromString(app.sharedFiles[0].content).getAllSubcomponents(
    'vevent',
  );
  const times = events.map((event) =>
    ['dtstart', 'dtend'].map((name) => String(event.getFirstPropertyValue(name))),
  );
  expect(times).toEqual([['2026-03-14T14:00:00Z', '2026-03-14T22:30:00Z']]);
});

test('prints the PDF on the paper of the device region', async () => {
  const app = await renderCompare({ regionCode: 'US' });

  await pressButton('Export availability PDF');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(app.sharedFiles[0]).toMatchObject({
    kind: 'pdf',
    pageLayout: { width: 612, height: 792 },
  });
});

test('shares nothing when the PDF cannot be written', async () => {
  const app = await renderCompare({ failures: ['fileWrite'] });

  await pressButton('Export availability PDF');

  await waitFor(() =>
    expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not create file' }]),
  );
  expect(app.sharedFiles).toEqual([]);
});

test('reports a share sheet that does not open for text', async () => {
  const app = await renderCompare({ failures: ['share'] });

  await pressButton('Share list as text');

  await waitFor(() =>
    expect(app.toasts).toEqual([{ kind: 'error', title: 'Could not open sharing' }]),
  );
});
