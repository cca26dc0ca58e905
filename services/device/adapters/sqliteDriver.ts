import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";

import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from "@/services/device/interfaces/sqliteDriver";

const CONNECTION_PRAGMAS =
  "PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON;";

function runWithStatement<Result>(
  database: SQLiteDatabase,
  sql: string,
  operation: (statement: SQLiteStatement) => Result,
): Result {
  const statement = database.prepareSync(sql);
  try {
    return operation(statement);
  } finally {
    statement.finalizeSync();
  }
}

function createConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    executeStatement: (sql, parameters) =>
      runWithStatement(database, sql, (statement) => {
        const result =
          statement.executeSync<Record<string, SqlValue>>(parameters);
        return { changes: result.changes, rows: result.getAllSync() };
      }),
    selectValues: (sql, parameters) =>
      runWithStatement(database, sql, (statement) =>
        statement
          .executeForRawResultSync<Record<string, SqlValue>>(parameters)
          .getAllSync(),
      ),
  };
}

export function createSqliteDriver(): SqliteDriver {
  const openDatabases = new Map<string, SQLiteDatabase>();

  return {
    async openDatabase(fileName) {
      const database =
        openDatabases.get(fileName) ?? (await openDatabaseAsync(fileName));
      openDatabases.set(fileName, database);
      await database.execAsync(CONNECTION_PRAGMAS);
      return createConnection(database);
    },
    async deleteDatabase(fileName) {
      await openDatabases.get(fileName)?.closeAsync();
      openDatabases.delete(fileName);
      await deleteDatabaseAsync(fileName);
    },
  };
}
