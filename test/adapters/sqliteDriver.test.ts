import { openDatabaseAsync } from "expo-sqlite";

import { createSqliteDriver } from "@/services/device/adapters/sqliteDriver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(executeSync = jest.fn()) {
  const statement = { executeSync, finalizeSync: jest.fn() };
  const database = { execAsync: jest.fn(), prepareSync: () => statement };
  openDatabaseAsync.mockResolvedValue(database);
  return {
    connection: await createSqliteDriver().openDatabase("layon.db"),
    database,
    statement,
  };
}

test("opens the database in WAL mode with a busy timeout", async () => {
  const { database } = await openConnection();

  expect(database.execAsync).toHaveBeenCalledWith(
    expect.stringMatching(/journal_mode = WAL.*busy_timeout/),
  );
});

test("finalizes a statement that throws", async () => {
  const { connection, statement } = await openConnection(
    jest.fn(() => {
      throw new Error("constraint failed");
    }),
  );

  expect(() => connection.executeStatement("insert", [])).toThrow(
    "constraint failed",
  );
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
