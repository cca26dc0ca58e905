import type { GetColumnData, SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

type ColumnsByKey = Record<string, SQLiteColumn>;
export type SelectedRow<Columns extends ColumnsByKey> = {
  [Key in keyof Columns]: GetColumnData<Columns[Key]>;
};

/** For thousands of rows. drizzle's `all()` inspects the column of every value, which doubles such a query's duration. */
export function selectRows<Columns extends ColumnsByKey>(
  database: Database,
  table: SQLiteTable,
  columns: Columns,
  condition: SQL | undefined,
  order: (SQLiteColumn | SQL)[] = [],
): SelectedRow<Columns>[] {
  const keys = Object.keys(columns);
  const decoders = Object.values(columns);
  // Copying an object is faster than adding its properties one by one.
  const nullRow = Object.fromEntries(keys.map((key) => [key, null]));
  return database
    .select<ColumnsByKey>(columns)
    .from(table)
    .where(condition)
    .orderBy(...order)
    .values()
    .map((values) => {
      const row: Record<string, unknown> = { ...nullRow };
      values.forEach((value, index) => {
        if (value !== null) {
          row[keys[index]] = decoders[index].mapFromDriverValue(value);
        }
      });
      return row as SelectedRow<Columns>;
    });
}
