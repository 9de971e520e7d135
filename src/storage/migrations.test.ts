import { openObservedDatabase } from '../testing/openObservedDatabase';
import { openTestPlanner } from '../testing/openTestPlanner';
import { readHousehold } from '../testing/readHousehold';
import { createDatabase, openDatabase } from './database';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from './migrations';

const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  ['ALTER TABLE notes ADD COLUMN author TEXT', "UPDATE notes SET author = 'Me'"],
];

async function readContents(connection) {
  const schema = await connection.executeQuery('SELECT type, name, sql FROM sqlite_schema', []);
  const contents = { schema, version: await connection.executeQuery('PRAGMA user_version', []) };
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    contents[name] = await connection.executeQuery(`SELECT * FROM ${name}`, []);
  }
  return contents;
}

async function openHousehold() {
  const observed = await openObservedDatabase();
  await openTestPlanner(readHousehold(), observed.connection);
  return observed;
}

test('a current database runs no migration', async () => {
  const { connection, statements, resetObservation } = await openHousehold();
  resetObservation();

  await openDatabase(connection);

  expect(statements).toEqual(['PRAGMA foreign_keys = ON', 'PRAGMA user_version']);
});

test('an older database runs only the pending migration', async () => {
  const { connection } = await openHousehold();

  await migrateDatabase(await openDatabase(connection), LATER_MIGRATIONS);

  const { version, notes } = await readContents(connection);
  expect([version, notes[0].author]).toEqual([[{ user_version: LATER_MIGRATIONS.length }], 'Me']);
});

test('a newer database is refused untouched', async () => {
  const { connection } = await openHousehold();
  await migrateDatabase(await openDatabase(connection), LATER_MIGRATIONS);
  const expected = await readContents(connection);

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(await readContents(connection)).toEqual(expected);
});

describe.each([
  ['the transaction stays open', false],
  ['SQLite has rolled back by itself', true],
])('when a statement fails and %s', (_, rollsBack) => {
  test.each([
    ['the first migration', openObservedDatabase, MIGRATIONS.slice(0, 1)],
    ['a later migration', openHousehold, LATER_MIGRATIONS],
  ])('%s changes nothing, from BEGIN to COMMIT', async (_name, openObserved, migrations) => {
    const migrate = async ({ connection, resetObservation }, failure) => {
      resetObservation(failure);
      await migrateDatabase(createDatabase(connection), migrations);
    };
    const dryRun = await openObserved();
    await migrate(dryRun);
    const observed = await openObserved();
    const expected = await readContents(observed.connection);

    expect(dryRun.statements.at(-1)).toBe('commit');
    for (const index of dryRun.statements.keys()) {
      await expect(migrate(observed, { index, rollsBack })).rejects.toThrow();
      observed.resetObservation();
      expect(await readContents(observed.connection)).toEqual(expected);
    }
  });
});
