import { useEffect } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import {
  type ChatEntry,
  getChatEntries,
} from "@/services/database/queries/chatEntries";
import { getHistoryCursor } from "@/services/database/queries/historyCursors";
import { markChatRead } from "@/services/operations/live";

interface Chat {
  entries: ChatEntry[];
  unreadCount: number;
}

/** Marks the entries as read while `isDisplayed`. */
export function useChatEntries(huntDayId: string, isDisplayed: boolean): Chat {
  const session = useSession();
  const entries = useDatabaseQuery(getChatEntries, huntDayId);
  const { readRevision } = useDatabaseQuery(getHistoryCursor, huntDayId);
  const unreadEntries = entries.filter(
    ({ author, revision }) =>
      author.id !== session.userId && (revision ?? 0) > readRevision,
  );
  const lastUnreadRevision = unreadEntries.at(-1)?.revision;

  useEffect(() => {
    if (isDisplayed && lastUnreadRevision) {
      markChatRead(session, huntDayId, lastUnreadRevision);
    }
  }, [session, huntDayId, isDisplayed, lastUnreadRevision]);

  return { entries, unreadCount: unreadEntries.length };
}
