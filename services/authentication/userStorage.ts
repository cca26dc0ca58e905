import { type Database, openDatabase } from "@/services/database/database";
import type { Adapters } from "@/services/device/interfaces";

function getDatabaseFileName(userId: string): string {
  return `layon-${userId}.db`;
}

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export async function openUserDatabase(
  adapters: Adapters,
  userId: string,
): Promise<Database> {
  return openDatabase(
    await adapters.sqliteDriver.openDatabase(getDatabaseFileName(userId)),
  );
}

export async function deleteUserStorage(
  adapters: Adapters,
  userId: string,
): Promise<void> {
  await adapters.fileStore.deleteDirectory(getUserDirectory(userId));
  await adapters.sqliteDriver.deleteDatabase(getDatabaseFileName(userId));
}
