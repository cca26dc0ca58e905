import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ChatList } from "@/components/live/chat/ChatList";
import { useChatEntries } from "@/hooks/live/useChatEntries";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { usePull } from "@/hooks/usePull";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";

export default function ChatHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const { huntDayId } = useLocalSearchParams<{ huntDayId: string }>();
  const { entries } = useChatEntries(huntDayId, true);
  const loadState = usePull(createHistoryPull(huntDayId));
  const paddingBottom = useBottomPadding();

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader title={t("live.chat.title")} />
      {entries.length > 0 && loadState.status !== "unavailable" ? (
        <ChatList entries={entries} paddingBottom={paddingBottom} />
      ) : (
        <CardStack>
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("live.chat.emptyTitle")}
              message={t("live.chat.emptyHistory")}
            />
          </LoadFallback>
        </CardStack>
      )}
    </Screen>
  );
}
