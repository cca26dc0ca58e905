import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { splitIntoChunks } from "@/lib/arrays";
import type { SqlValue } from "@/services/device/interfaces/sqliteDriver";

import type { Database } from "./database";

// Keeps a statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

function quoteColumnName(column: SQLiteColumn): string {
  return `"${toSnakeCase(column.name)}"`;
}

function encodeValue(
  column: SQLiteColumn,
  value: unknown = column.default ?? null,
): SqlValue {
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

/**
 * Inserts `rows`. On a conflict of `keyColumns`, updates the columns that the rows have and keeps the others.
 * drizzle's builder inspects every value, which costs as much as running the statement.
 */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  keyColumns: SQLiteColumn[],
  rows: Table["$inferInsert"][],
): void {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const columnNames = columns.map(([, column]) => quoteColumnName(column));
  const rowPlaceholders = `(${columns.map(() => "?").join()})`;
  const assignments = columns
    .filter(([key]) => key in rows[0])
    .map(([, column]) => quoteColumnName(column))
    .map((name) => `${name} = excluded.${name}`);

  const batches = splitIntoChunks<Record<string, unknown>>(
    rows,
    ROWS_PER_STATEMENT,
  );
  for (const batch of batches) {
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      columns.forEach(([key, column]) =>
        parameters.push(encodeValue(column, row[key])),
      );
    }
    database.runStatement(
      `insert into "${getTableName(table)}" (${columnNames.join()})
      values ${batch.map(() => rowPlaceholders).join()}
      on conflict (${keyColumns.map(quoteColumnName).join()})
      do update set ${assignments.join()}`,
      parameters,
    );
  }
}
