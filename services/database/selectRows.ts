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
  return database
    .select<ColumnsByKey>(columns)
    .from(table)
    .where(condition)
    .orderBy(...order)
    .values()
    .map((values) => {
      const row: Record<string, unknown> = {};
      values.forEach((value, index) => {
        row[keys[index]] =
          value === null ? null : decoders[index].mapFromDriverValue(value);
      });
      return row as SelectedRow<Columns>;
    });
}
