import { getUnsentItems } from "@/services/database/queries/outboxItems";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";

export function discardFirstItem(session: Session) {
  discardOutboxItem(session, getUnsentItems(session.database)[0].id);
}
