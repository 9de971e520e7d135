import { Kysely, sql } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';

import type { SqliteConnection, SqlValue } from '../platform/services';
import { migrateDatabase } from './migrations';
import type { Tables } from './schema';

export type PlannerDatabase = Kysely<Tables>;

export function createDatabase(connection: SqliteConnection): PlannerDatabase {
  const dialect = new GenericSqliteDialect(() => ({
    db: connection,
    close: () => connection.close(),
    query: async (_isSelect, statement, parameters = []) => ({
      rows: await connection.executeQuery(statement, parameters as readonly SqlValue[]),
    }),
  }));
  return new Kysely<Tables>({ dialect });
}

/** Enables foreign keys and migrates the schema. The caller closes `connection`. */
export async function openDatabase(connection: SqliteConnection): Promise<PlannerDatabase> {
  const database = createDatabase(connection);
  await sql`PRAGMA foreign_keys = ON`.execute(database);
  await migrateDatabase(database);
  return database;
}
