import initSqlJs from "sql.js/dist/sql-wasm.js";

import { createSqlJsConnection } from "@/dev/sqlJsConnection";

// By default, each transaction creates and deletes a journal in sql.js's emulated file system.
const JOURNAL_PRAGMAS =
  "pragma journal_mode = memory; pragma locking_mode = exclusive";

export function createFakeSqliteDriver() {
  const connections = new Map();
  return {
    connections,
    async openDatabase(fileName: string) {
      const { Database } = await initSqlJs();
      if (!connections.has(fileName)) {
        const database = new Database().run(JOURNAL_PRAGMAS);
        connections.set(fileName, createSqlJsConnection(database));
      }
      return connections.get(fileName);
    },
    deleteDatabase: async (fileName: string) =>
      void connections.delete(fileName),
  };
}
