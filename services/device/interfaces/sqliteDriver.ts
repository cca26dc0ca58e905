export type SqlValue = string | number | null;

/** Each call prepares, executes and finalizes one statement. */
export interface SqliteConnection {
  executeStatement(
    sql: string,
    parameters: SqlValue[],
  ): { changes: number; rows: Record<string, SqlValue>[] };
  selectValues(sql: string, parameters: SqlValue[]): SqlValue[][];
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Closes and deletes a database that openDatabase opened. */
  deleteDatabase(fileName: string): Promise<void>;
}
