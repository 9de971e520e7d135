import { sql } from 'kysely';

import type { PlannerData, Schedule, Settings } from '../domain/types';
import type { PlannerDatabase } from './database';
import {
  convertSchedulesToRows,
  diffRows,
  omitSharedObjects,
  type ScheduleRows,
  type ScheduleTableName,
} from './rowChanges';
import { convertToSqlBoolean } from './schema';

const PARENT_FIRST_TABLE_NAMES: readonly ScheduleTableName[] = [
  'profiles',
  'rotations',
  'segments',
  'commitments',
  'notes',
];

type ScheduleRow = ScheduleRows[ScheduleTableName][number];

/**
 * Binds all rows as one JSON value, because a driver converts each parameter separately and SQLite
 * limits their number. The rows have the same keys, and are inserted in order.
 */
async function insertRows(
  transaction: PlannerDatabase,
  table: ScheduleTableName,
  rows: readonly ScheduleRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.join(columnNames.map((name) => sql.id(name)))})
    SELECT ${sql.join(columnNames.map((name) => sql`value ->> ${sql.lit(name)}`))}
    FROM json_each(${JSON.stringify(rows)}) ORDER BY key`.execute(transaction);
}

async function writeSchedules(
  transaction: PlannerDatabase,
  previous: Schedule[],
  next: Schedule[],
): Promise<void> {
  const previousRows = convertSchedulesToRows(omitSharedObjects(previous, next));
  const nextRows = convertSchedulesToRows(omitSharedObjects(next, previous));
  const changes = PARENT_FIRST_TABLE_NAMES.map((table) => ({
    table,
    ...diffRows<ScheduleRow>(previousRows[table], nextRows[table]),
  }));

  // A new id is a plain INSERT, so a collision with another profile's row fails the transaction.
  for (const { table, updatedRows, insertedRows } of changes) {
    await insertRows(transaction, table, insertedRows);
    for (const { id, ...columns } of updatedRows) {
      await transaction.updateTable(table).set(columns).where('id', '=', id).execute();
    }
  }
  // Deletions come last, so that a cascade cannot reach a row that moved to another parent.
  for (const { table, deletedIds } of changes) {
    if (deletedIds.length === 0) continue;
    const ids = sql<string>`(SELECT value FROM json_each(${JSON.stringify(deletedIds)}))`;
    await transaction.deleteFrom(table).where('id', 'in', ids).execute();
  }
}

async function writeSettings(transaction: PlannerDatabase, settings: Settings): Promise<void> {
  const columns = { weekStart: settings.weekStart, hour24: convertToSqlBoolean(settings.hour24) };
  await transaction
    .insertInto('settings')
    .values({ id: 1, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Writes the rows that differ between `previous` (the stored data) and `next` in one transaction. */
export async function writeChanges(
  database: PlannerDatabase,
  previous: PlannerData,
  next: PlannerData,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await writeSchedules(transaction, previous.schedules, next.schedules);
    if (next.settings !== previous.settings) await writeSettings(transaction, next.settings);
  });
}

/** Replaces everything stored with `data` in one transaction. */
export async function replacePlannerData(
  database: PlannerDatabase,
  data: PlannerData,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('profiles').execute();
    await writeSchedules(transaction, [], data.schedules);
    await writeSettings(transaction, data.settings);
  });
}
