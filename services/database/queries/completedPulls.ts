import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { completedPulls } from "@/services/database/schema/sync";

export function hasCompletedPull(database: Database, key: string): boolean {
  return (
    database
      .select()
      .from(completedPulls)
      .where(eq(completedPulls.key, key))
      .get() !== undefined
  );
}

export function markPullCompleted(database: Database, key: string): void {
  database.insert(completedPulls).values({ key }).onConflictDoNothing().run();
}
