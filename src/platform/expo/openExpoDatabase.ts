import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../services';

export async function openExpoDatabase(databaseName = 'planner.db'): Promise<SqliteConnection> {
  // expo-sqlite otherwise reuses a cached connection, with any transaction that a reload left open.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeQuery: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
