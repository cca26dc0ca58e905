import { useTranslation } from "react-i18next";

import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { formatTime } from "@/lib/formatting";
import { getFirstName } from "@/lib/text";
import type { ChatEntry } from "@/services/database/queries/chatEntries";

interface Byline {
  isOwn: boolean;
  authorName: string;
  time: string;
}

export function useEntryByline({ author, createdAt }: ChatEntry): Byline {
  const { t } = useTranslation();
  const isOwn = author.id === useSession().userId;
  return {
    isOwn,
    authorName: isOwn ? t("live.chat.you") : getFirstName(author.displayName),
    time: formatTime(createdAt, useLocale()),
  };
}
