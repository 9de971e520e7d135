import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlannerData, buildSchedule } from '../../testing/builders';
import { openProfiles } from '../../testing/editorActions';
import { readHousehold } from '../../testing/readHousehold';
import { pressButton } from '../../testing/userActions';

const getCard = (name) => screen.getByRole('button', { name: new RegExp(`^${name}, `) });
const performAction = (name, actionName) =>
  fireEvent(getCard(name), 'accessibilityAction', { nativeEvent: { actionName } });
const readNames = async (app) =>
  (await app.readStoredData()).schedules.map(({ profile }) => profile.name);

test('offers to create a profile when there is none', async () => {
  await openProfiles();

  await pressButton('Create profile');

  expect(await screen.findByRole('heading', { name: 'New profile' })).toBeOnTheScreen();
});

test("shows each profile's zone and next shift, and which one is on the widget", async () => {
  await openProfiles({ data: readHousehold() });

  expect(getCard('Me')).toHaveAccessibleName(
    'Me, London, On widget, Next shift: Night, today 19:00',
  );
  expect(getCard('Sister')).toHaveAccessibleName(
    'Sister, Madrid · 1 h ahead, On shift: Morning, until 11:00',
  );
});

test('advances the next shift past midnight', async () => {
  const app = await openProfiles({ data: readHousehold(), now: '2026-03-14T23:59Z' });

  await app.returnToForeground({ now: '2026-03-15T00:01Z' });

  expect(getCard('Partner')).toHaveAccessibleName(/Duty, today 08:00$/);
});

test('shows two long names that differ only at the end in full', async () => {
  const names = [
    'Alexandria Featherstonehaugh-Smythe Sr.',
    'Alexandria Featherstonehaugh-Smythe Jr.',
  ];
  await openProfiles({
    data: buildPlannerData(names.map((name) => buildSchedule({ profile: { name } }))),
  });

  for (const name of names) expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
});

test('moves a profile with an accessibility action', async () => {
  const app = await openProfiles({ data: readHousehold() });

  await performAction('Partner', 'moveUp');

  await waitFor(() => expect(getCard('Partner')).toHaveAccessibleName(/On widget/));
  expect(await readNames(app)).toEqual(['Partner', 'Me', 'Sister']);
});

test('offers no move beyond the ends of the list', async () => {
  await openProfiles({ data: readHousehold() });
  const listActions = (name) => getCard(name).props.accessibilityActions.map(({ label }) => label);

  expect(listActions('Me')).toEqual(['Move down', 'Delete']);
  expect(listActions('Sister')).toEqual(['Move up', 'Delete']);
});

test('counts what a deletion removes', async () => {
  const app = await openProfiles({ data: readHousehold() });

  await performAction('Me', 'delete');

  expect(await app.findDialog()).toMatchObject({
    title: 'Delete Me?',
    message: expect.stringContaining('11 shifts, 3 exceptions, 2 commitments and 1 note'),
  });
});

test('moves the widget to the next profile when the first is deleted', async () => {
  const app = await openProfiles({ data: readHousehold() });

  await performAction('Me', 'delete');
  await app.answerDialog('Delete');

  await waitFor(() => expect(getCard('Partner')).toHaveAccessibleName(/On widget/));
  expect(await readNames(app)).toEqual(['Partner', 'Sister']);
});

test('keeps the profile and says so when the deletion fails', async () => {
  const app = await openProfiles({ data: readHousehold(), failures: ['databaseWrite'] });

  await performAction('Me', 'delete');
  await app.answerDialog('Delete');

  await waitFor(() => expect(app.toasts).toMatchObject([{ kind: 'error' }]));
  expect(getCard('Me')).toBeOnTheScreen();
});
