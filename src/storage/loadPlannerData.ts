import { sql } from 'kysely';

import { assembleSchedules } from '../domain/records';
import type { PlannerData, Settings } from '../domain/types';
import type { PlannerDatabase } from './database';
import type { Tables } from './schema';

/**
 * Returns all rows in insertion order. SQLite sends them as one JSON value, because a driver
 * converts each value separately and ten years of data hold about 200,000.
 */
async function readTable<Name extends keyof Tables>(
  database: PlannerDatabase,
  tableName: Name,
): Promise<Tables[Name][]> {
  const columns = await sql<{ name: string }>`
    SELECT name FROM pragma_table_info(${tableName})`.execute(database);
  const fields = columns.rows.flatMap(({ name }) => [sql.lit(name), sql.id(name)]);
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(json_object(${sql.join(fields)})) AS json
    FROM (SELECT * FROM ${sql.table(tableName)} ORDER BY rowid)`.execute(database);
  return rows.flatMap(({ json }) => JSON.parse(json) as Tables[Name][]);
}

/** `defaultSettings` applies until the user has changed a setting. */
export async function loadPlannerData(
  database: PlannerDatabase,
  defaultSettings: Settings,
): Promise<PlannerData> {
  const profiles = await readTable(database, 'profiles');
  const rotations = await readTable(database, 'rotations');
  const segments = await readTable(database, 'segments');
  const commitments = await readTable(database, 'commitments');
  const notes = await readTable(database, 'notes');
  const [settings] = await readTable(database, 'settings');

  return {
    schedules: assembleSchedules({
      profiles: profiles.map((row) => ({ ...row, isPrivate: row.isPrivate === 1 })),
      rotations: rotations.map((row) => ({ ...row, isBase: row.isBase === 1 })),
      segments: segments.map((row) => ({ ...row, overnight: row.overnight === 1 })),
      commitments: commitments.map((row) => ({
        ...row,
        repeatWeekdays: [...row.repeatWeekdays].map(Number),
        isPrivate: row.isPrivate === 1,
      })),
      notes: notes.map((row) => ({ ...row, isPrivate: row.isPrivate === 1 })),
    }),
    settings: settings
      ? { weekStart: settings.weekStart, hour24: settings.hour24 === 1 }
      : { weekStart: defaultSettings.weekStart, hour24: defaultSettings.hour24 },
  };
}
