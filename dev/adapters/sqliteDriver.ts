import { Asset } from "expo-asset";
import { createStore, del, get, set } from "idb-keyval";
import initSqlJs from "sql.js";
import sqlWasmAsset from "sql.js/dist/sql-wasm-browser.wasm";

import { createSqlJsConnection } from "@/dev/sqlJsConnection";
import type {
  SqliteConnection,
  SqliteDriver,
} from "@/services/device/interfaces/sqliteDriver";

const databaseStore = createStore("layon-databases", "databases");

async function loadConnection(fileName: string): Promise<SqliteConnection> {
  const { Database } = await initSqlJs({
    locateFile: () => Asset.fromModule(sqlWasmAsset).uri,
  });
  const database = new Database(await get<Uint8Array>(fileName, databaseStore));
  let isSaveScheduled = false;

  function saveDatabase(): Promise<void> {
    isSaveScheduled = false;
    return set(fileName, database.export(), databaseStore);
  }

  return createSqlJsConnection(database, (sql) => {
    if (!sql.startsWith("select") && !isSaveScheduled) {
      isSaveScheduled = true;
      // Transactions are synchronous, so none is open when the lock is granted. A test awaits it before a reload.
      void navigator.locks.request("layon-database-save", saveDatabase);
    }
  });
}

/** An in-memory database, saved whole to IndexedDB after each write. */
export function createSqliteDriver(): SqliteDriver {
  const connections = new Map<string, SqliteConnection>();

  return {
    async openDatabase(fileName) {
      const connection =
        connections.get(fileName) ?? (await loadConnection(fileName));
      connections.set(fileName, connection);
      return connection;
    },
    async deleteDatabase(fileName) {
      connections.delete(fileName);
      await del(fileName, databaseStore);
    },
  };
}
