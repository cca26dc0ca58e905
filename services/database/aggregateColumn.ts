import { type GetColumnData, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/**
 * Selects the values of `column` as one array, which saves a call into SQLite per value when there are thousands.
 * The arrays of one query have the same order. A real may be rounded to 15 digits, so it must not be written back.
 */
export function aggregateColumn<Column extends SQLiteColumn>(
  column: Column,
): SQL<GetColumnData<Column>[]> {
  switch (column.dataType) {
    case "json":
      // Concatenated, so that SQLite neither parses nor escapes the stored text.
      return sql`format('[%s]', group_concat(ifnull(${column}, 'null')))`.mapWith(
        JSON.parse,
      );
    case "boolean":
      return sql`json_group_array(${column})`.mapWith((text: string) =>
        JSON.parse(text).map(Boolean),
      );
    default:
      return sql`json_group_array(${column})`.mapWith(JSON.parse);
  }
}
