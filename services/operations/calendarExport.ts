import { createCalendarFile } from "@/lib/calendarFile";
import { createFileName } from "@/lib/fileNames";
import type { HuntDay } from "@/services/database/schema/hunts";
import type { Session } from "@/services/session";

export function shareCalendarFile(
  { adapters, clock }: Session,
  huntDay: HuntDay,
): Promise<void> {
  return adapters.shareSheet.shareFile({
    fileName: createFileName(huntDay.title, "ics"),
    mimeType: "text/calendar",
    content: createCalendarFile(huntDay, clock.getTimestamp()),
  });
}
