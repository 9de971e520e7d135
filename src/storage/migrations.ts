import { sql, type Kysely } from 'kysely';

/** The statements that take the schema from one version to the next. */
export type Migration = readonly string[];

/** Append-only: a released migration never changes. `PRAGMA user_version` counts those applied. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE profiles (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      color TEXT NOT NULL,
      timeZone TEXT NOT NULL,
      sortOrder INTEGER NOT NULL,
      sleepStart TEXT NOT NULL,
      sleepEnd TEXT NOT NULL,
      travelBeforeMin INTEGER NOT NULL,
      travelAfterMin INTEGER NOT NULL,
      isPrivate INTEGER NOT NULL,
      recoverySleepMin INTEGER,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE rotations (
      id TEXT PRIMARY KEY NOT NULL,
      profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
      anchorDate TEXT NOT NULL,
      cycleLength INTEGER NOT NULL,
      effectiveFrom TEXT,
      effectiveUntil TEXT,
      note TEXT,
      isBase INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE segments (
      id TEXT PRIMARY KEY NOT NULL,
      rotationId TEXT NOT NULL REFERENCES rotations (id) ON DELETE CASCADE,
      cycleDay INTEGER NOT NULL,
      start TEXT NOT NULL,
      "end" TEXT NOT NULL,
      overnight INTEGER NOT NULL,
      label TEXT NOT NULL,
      color TEXT
    ) STRICT`,
    `CREATE TABLE commitments (
      id TEXT PRIMARY KEY NOT NULL,
      profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
      title TEXT NOT NULL,
      start TEXT NOT NULL,
      "end" TEXT NOT NULL,
      repeatWeekdays TEXT NOT NULL,
      untilDate TEXT,
      note TEXT,
      isPrivate INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE notes (
      id TEXT PRIMARY KEY NOT NULL,
      profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      text TEXT NOT NULL,
      isPrivate INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      weekStart INTEGER NOT NULL,
      hour24 INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX rotationsByProfile ON rotations (profileId)',
    'CREATE INDEX segmentsByRotation ON segments (rotationId)',
    'CREATE INDEX commitmentsByProfile ON commitments (profileId)',
    'CREATE INDEX notesByProfile ON notes (profileId)',
  ],
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase<Schema>(
  database: Kysely<Schema>,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql`PRAGMA user_version = ${sql.lit(index + 1)}`.execute(transaction);
    });
  }
}
