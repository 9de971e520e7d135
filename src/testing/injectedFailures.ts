import type { SqliteConnection } from '../platform/services';

/** The operations that the test and preview services can be told to fail. */
export const FAILURE_KINDS = [
  'databaseOpen',
  'databaseWrite',
  'fileWrite',
  'fileRead',
  'share',
  'widgetPublish',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];
export type FailureSet = Pick<ReadonlySet<FailureKind>, 'has'>;

const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

export function throwIfFailing(failures: FailureSet, kind: FailureKind): void {
  if (failures.has(kind)) {
    throw new Error(`Injected failure: ${kind}`);
  }
}

/** Wraps `connection` so that INSERT, UPDATE and DELETE reject while `failures` has databaseWrite. */
export function injectWriteFailure(
  connection: SqliteConnection,
  failures: FailureSet,
): SqliteConnection {
  return {
    async executeQuery(sql, parameters) {
      if (WRITE_STATEMENT_PATTERN.test(sql)) {
        throwIfFailing(failures, 'databaseWrite');
      }
      return connection.executeQuery(sql, parameters);
    },
    close: () => connection.close(),
  };
}
