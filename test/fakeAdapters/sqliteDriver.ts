import initSqlJs from "sql.js/dist/sql-wasm.js";

import { createSqlJsConnection } from "@/dev/sqlJsConnection";

export function createFakeSqliteDriver() {
  const connections = new Map();
  return {
    connections,
    async openDatabase(fileName: string) {
      const { Database } = await initSqlJs();
      if (!connections.has(fileName)) {
        connections.set(fileName, createSqlJsConnection(new Database()));
      }
      return connections.get(fileName);
    },
    deleteDatabase: async (fileName: string) =>
      void connections.delete(fileName),
  };
}
