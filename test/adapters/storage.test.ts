import { File, Paths } from "expo-file-system";
import * as ExpoSecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";

import { createFileStore } from "@/services/device/adapters/fileStore";
import { createSecureStore } from "@/services/device/adapters/secureStore";
import { createShareSheet } from "@/services/device/adapters/shareSheet";
import { createSqliteDriver } from "@/services/device/adapters/sqliteDriver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  setItemAsync: jest.fn(),
}));

describe("sqliteDriver", () => {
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
});

describe("secureStore", () => {
  test("stores a value that a locked iPhone can read", async () => {
    await createSecureStore().setItem("key", "value");

    expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
      keychainAccessible: "afterFirstUnlock",
    });
  });
});

describe("fileStore", () => {
  const fileStore = createFileStore();

  test("importFile moves a file from the cache to the document directory", async () => {
    const cachedFile = new File(Paths.cache, "picked.jpg");
    cachedFile.create();

    await fileStore.importFile(cachedFile.uri, "users/1/photos/a.jpg");

    expect([
      cachedFile.exists,
      new File(Paths.document, "users/1/photos/a.jpg").exists,
    ]).toEqual([false, true]);
  });

  test("writeFile replaces an existing file", async () => {
    await fileStore.writeFile("tiles/12/1/2", Uint8Array.of(1));

    await fileStore.writeFile("tiles/12/1/2", Uint8Array.of(2));

    expect([
      ...new File(await fileStore.findFileUri("tiles/12/1/2")).bytesSync(),
    ]).toEqual([2]);
  });

  test("deleteDirectory accepts an absent directory", async () => {
    await expect(fileStore.deleteDirectory("absent")).resolves.toBeUndefined();
  });

  test("createFormPart resolves the path against the current document directory", async () => {
    expect(
      await fileStore.createFormPart("photos/a.jpg", "image/jpeg"),
    ).toEqual({
      uri: `${Paths.document.uri}photos/a.jpg`,
      name: "a.jpg",
      type: "image/jpeg",
    });
  });
});

describe("shareSheet", () => {
  test("shareFile passes expo-sharing a local file with the content", async () => {
    await createShareSheet().shareFile({
      fileName: "Étang.csv",
      mimeType: "text/csv",
      content: "Espèce",
    });

    expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe("Espèce");
  });
});
