import { sql } from 'kysely';

import { assembleSchedules } from '../domain/records';
import type { PlannerData, Settings } from '../domain/types';
import type { PlannerDatabase } from './database';

const INSERTION_ORDER = sql`rowid`;

/** `defaultSettings` applies until the user has changed a setting. */
export async function loadPlannerData(
  database: PlannerDatabase,
  defaultSettings: Settings,
): Promise<PlannerData> {
  const [profiles, rotations, segments, commitments, notes, settings] = await Promise.all([
    database.selectFrom('profiles').selectAll().orderBy(INSERTION_ORDER).execute(),
    database.selectFrom('rotations').selectAll().orderBy(INSERTION_ORDER).execute(),
    database.selectFrom('segments').selectAll().execute(),
    database.selectFrom('commitments').selectAll().orderBy(INSERTION_ORDER).execute(),
    database.selectFrom('notes').selectAll().orderBy(INSERTION_ORDER).execute(),
    database.selectFrom('settings').selectAll().executeTakeFirst(),
  ]);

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
