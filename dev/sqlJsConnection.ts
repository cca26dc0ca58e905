import type { Database, Statement } from "sql.js";

import type {
  SqliteConnection,
  SqlValue,
} from "@/services/device/interfaces/sqliteDriver";

/** SQLite compiled to WebAssembly, for the preview, Jest and the benchmarks. */
export function createSqlJsConnection(
  database: Database,
  onStatement?: (sql: string) => void,
): SqliteConnection {
  function readRows<Row>(
    sql: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(readRow(statement));
      }
      return rows;
    } finally {
      statement.free();
      onStatement?.(sql);
    }
  }

  return {
    executeStatement(sql, parameters) {
      const rows = readRows(
        sql,
        parameters,
        (statement) => statement.getAsObject() as Record<string, SqlValue>,
      );
      return { rows, changes: database.getRowsModified() };
    },
    selectValues: (sql, parameters) =>
      readRows(sql, parameters, (statement) => statement.get() as SqlValue[]),
  };
}
