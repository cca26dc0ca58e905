import { type GetColumnData, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/**
 * Selects the values of a text, number or JSON `column` as one array, which saves a call into SQLite per value.
 * The arrays of one query share an undefined order. A real may be rounded to 15 digits.
 */
export function aggregateColumn<Column extends SQLiteColumn>(
  column: Column,
): SQL<GetColumnData<Column>[]> {
  // Stored JSON is only concatenated, so that SQLite neither parses nor escapes it.
  const encodedValues =
    column.dataType === "json"
      ? sql`format('[%s]', group_concat(ifnull(${column}, 'null')))`
      : sql`json_group_array(${column})`;
  return encodedValues.mapWith(JSON.parse);
}
