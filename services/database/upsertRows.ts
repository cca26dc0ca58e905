import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

// Keeps a statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`. On a conflict of `keyColumns`, updates the columns that the rows have and keeps the others. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  keyColumns: SQLiteColumn[],
  rows: Table["$inferInsert"][],
): void {
  if (rows.length === 0) {
    return;
  }
  const columnKeys = Object.keys(getTableColumns(table)).filter(
    (key) => key in rows[0],
  );
  const set = Object.fromEntries(
    columnKeys.map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );

  for (
    let startIndex = 0;
    startIndex < rows.length;
    startIndex += ROWS_PER_STATEMENT
  ) {
    database
      .insert<SQLiteTable>(table)
      .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: keyColumns, set })
      .run();
  }
}
