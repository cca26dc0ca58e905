import { count, eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { notifications } from "@/services/database/schema/notifications";

export function countUnreadNotifications(database: Database): number {
  return (
    database
      .select({ rowCount: count() })
      .from(notifications)
      .where(eq(notifications.isRead, false))
      .get()?.rowCount ?? 0
  );
}
