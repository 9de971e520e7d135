import type { SqliteConnection } from '../platform/services';
import { openTestDatabase } from './openTestDatabase';

interface StatementFailure {
  /** Index in `statements` of the statement that fails. */
  index: number;
  /** SQLite rolls back by itself on a full disk, so the caller's ROLLBACK then fails too. */
  rollsBack: boolean;
}

/** Opens real SQLite behind a connection that records its statements and can fail one of them. */
export async function openObservedDatabase() {
  const database = await openTestDatabase();
  const statements: string[] = [];
  let failure: StatementFailure | null = null;

  const connection: SqliteConnection = {
    async executeQuery(sql, parameters) {
      const index = statements.push(sql) - 1;
      if (index !== failure?.index) return database.executeQuery(sql, parameters);
      // Fails when no transaction is open, as at BEGIN, where there is nothing to roll back.
      if (failure.rollsBack) await database.executeQuery('ROLLBACK', []).catch(() => undefined);
      throw new Error(`Injected failure at statement ${index}: ${sql}`);
    },
    // The data outlives the connection, as a file does.
    close: async () => undefined,
  };

  return {
    connection,
    statements,
    /** Empties `statements` and sets the failure, if any. */
    resetObservation(nextFailure: StatementFailure | null = null) {
      statements.length = 0;
      failure = nextFailure;
    },
    /** Counts the rows inserted, updated or deleted so far, cascades included. */
    async countChangedRows(): Promise<number> {
      const [row] = await database.executeQuery('SELECT total_changes() AS count', []);
      return (row as { count: number }).count;
    },
  };
}
