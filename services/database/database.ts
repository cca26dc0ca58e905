import {
  drizzle,
  type ExpoSQLiteDatabase,
} from "drizzle-orm/expo-sqlite/driver";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { SQLiteDatabase } from "expo-sqlite";

import type {
  SqliteConnection,
  SqlValue,
} from "@/services/device/interfaces/sqliteDriver";

import migrations from "./migrations/migrations";
import { createTableTracker, type TableTracker } from "./tableTracker";

export interface Database extends Omit<ExpoSQLiteDatabase, "transaction"> {
  /** Runs the synchronous `operation` atomically. Calls may nest. */
  runTransaction<Result>(operation: () => Result): Result;
  /** Runs a write without the query builder. `sql` must quote its table name, for tableTracker. */
  runStatement(sql: string, parameters: SqlValue[]): void;
  tableTracker: TableTracker;
}

/** Migrates `connection` and wraps it in drizzle's synchronous query builder. */
export async function openDatabase(
  connection: SqliteConnection,
): Promise<Database> {
  const tableTracker = createTableTracker();
  let transactionDepth = 0;

  function notifyIfCommitted(): void {
    if (transactionDepth === 0) {
      tableTracker.notifyListeners();
    }
  }

  function recordStatement(sql: string, affectedRowCount: number): void {
    tableTracker.recordRead(sql);
    if (affectedRowCount > 0) {
      tableTracker.recordWrite(sql);
      notifyIfCommitted();
    }
  }

  function runTransaction<Result>(operation: () => Result): Result {
    connection.executeStatement("savepoint operation", []);
    transactionDepth += 1;
    try {
      const result = operation();
      connection.executeStatement("release operation", []);
      return result;
    } catch (error) {
      connection.executeStatement("rollback to operation", []);
      connection.executeStatement("release operation", []);
      throw error;
    } finally {
      transactionDepth -= 1;
      notifyIfCommitted();
    }
  }

  // The subset of SQLiteDatabase that drizzle calls. drizzle never finalizes a statement, so none is prepared ahead.
  const client = {
    prepareSync: (sql: string) => ({
      executeSync(parameters: SqlValue[]) {
        const { changes, rows } = connection.executeStatement(sql, parameters);
        recordStatement(sql, changes);
        return { changes, getAllSync: () => rows, getFirstSync: () => rows[0] };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        const rows = connection.selectValues(sql, parameters);
        recordStatement(sql, rows.length);
        return { getAllSync: () => rows };
      },
    }),
  };

  function runStatement(sql: string, parameters: SqlValue[]): void {
    client.prepareSync(sql).executeSync(parameters);
  }

  const queryBuilder = drizzle(client as unknown as SQLiteDatabase, {
    casing: "snake_case",
  });
  await migrate(queryBuilder, migrations);
  return Object.assign(queryBuilder, {
    runTransaction,
    runStatement,
    tableTracker,
  });
}
