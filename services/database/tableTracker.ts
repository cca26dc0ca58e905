// drizzle quotes every table name and binds every value, so these patterns never match user text.
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;
const READ_TABLE_PATTERN = /(?:from|join) "(\w+)"/g;

/** Tracks which tables each query reads and each commit writes, so that a write re-runs only the queries it affects. */
export interface TableTracker {
  recordRead(sql: string): void;
  recordWrite(sql: string): void;
  /** Runs `query`, and returns its result with the names of the tables that it read. */
  trackReads<Result>(query: () => Result): {
    result: Result;
    tableNames: string[];
  };
  /** Returns a number that increases with each write to one of `tableNames`. */
  getVersion(tableNames: string[]): number;
  notifyListeners(): void;
  subscribe(listener: () => void): () => void;
}

export function createTableTracker(): TableTracker {
  const writeCounts = new Map<string, number>();
  const listeners = new Set<() => void>();
  let readTableNames: Set<string> | null = null;
  let hasUnnotifiedWrite = false;

  return {
    recordRead(sql) {
      if (readTableNames) {
        for (const [, tableName] of sql.matchAll(READ_TABLE_PATTERN)) {
          readTableNames.add(tableName);
        }
      }
    },
    recordWrite(sql) {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) {
        writeCounts.set(tableName, (writeCounts.get(tableName) ?? 0) + 1);
        hasUnnotifiedWrite = true;
      }
    },
    trackReads(query) {
      readTableNames = new Set();
      try {
        return { result: query(), tableNames: [...readTableNames] };
      } finally {
        readTableNames = null;
      }
    },
    getVersion(tableNames) {
      return tableNames.reduce(
        (sum, tableName) => sum + (writeCounts.get(tableName) ?? 0),
        0,
      );
    },
    notifyListeners() {
      if (hasUnnotifiedWrite) {
        hasUnnotifiedWrite = false;
        listeners.forEach((listener) => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
