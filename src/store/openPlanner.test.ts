import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '../backup/parseBackup';
import { serializeBackup } from '../backup/serializeBackup';
import { openTestDatabase } from '../testing/openTestDatabase';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';

const readFixture = (name) => readFileSync(path.join(__dirname, '../testing/fixtures', name));

test('a fresh install has no profiles and the settings of the device', async () => {
  const { getData } = await openTestPlanner();

  expect(getData()).toEqual({ schedules: [], settings: { weekStart: 1, hour24: true } });
});

test('a restart loads what was stored', async () => {
  const { connection } = await openTestPlanner(readHousehold());

  const { getData } = await openTestPlanner(undefined, connection);

  expect(getData()).toStrictEqual(readHousehold());
});

test('a file that is no database is refused and its connection closed', async () => {
  const connection = await openTestDatabase(readFixture('backupVersion1.json'));
  const close = jest.spyOn(connection, 'close');

  await expect(openTestPlanner(undefined, connection)).rejects.toThrow('file is not a database');

  expect(close).toHaveBeenCalledTimes(1);
});

// These two fixtures stand for files on users' phones, so they are never regenerated.
describe('version 1', () => {
  const backupBytes = readFixture('backupVersion1.json');

  test('of the backup opens whole', () => {
    const expected = JSON.parse(backupBytes.toString());

    const { data } = parseBackup(backupBytes);

    expect(JSON.parse(serializeBackup(data, Date.parse(expected.exportedAt)))).toMatchObject(
      expected,
    );
  });

  test('of the database opens whole', async () => {
    const connection = await openTestDatabase(readFixture('databaseVersion1.sqlite'));

    const { getData } = await openTestPlanner(undefined, connection);

    expect(getData()).toEqual(parseBackup(backupBytes).data);
  });
});
