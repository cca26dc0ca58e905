import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import {
  type ChatEntry,
  getChatEntryKey,
  type ReportEntry,
} from "@/services/database/queries/chatEntries";
import { spacing } from "@/theme";

import { DeliveryStatus } from "./DeliveryStatus";
import { MessageBubble } from "./MessageBubble";
import { ReportCard } from "./ReportCard";

const FOLLOW_NEWEST_ENTRY = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
};

interface Props {
  entries: ChatEntry[];
  /** Opens on the newest entry and follows new ones. */
  isLive?: boolean;
  paddingBottom?: number;
  onReportPress?: (report: ReportEntry) => void;
}

export function ChatList({
  entries,
  isLive = false,
  paddingBottom = 0,
  onReportPress,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const lastUnsentId = entries.findLast((entry) => entry.revision === null)?.id;

  // The user's own entry comes into view even if they had scrolled up.
  useEffect(() => {
    if (isLive && lastUnsentId) {
      listRef.current?.scrollToEnd();
    }
  }, [isLive, lastUnsentId]);

  return (
    // The drawer's animation and the keyboard both change the list's height.
    <View
      style={styles.list}
      onLayout={() =>
        isLive && listRef.current?.scrollToEnd({ animated: false })
      }
    >
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={getChatEntryKey}
        getItemType={(entry) => entry.type}
        maintainVisibleContentPosition={
          isLive ? FOLLOW_NEWEST_ENTRY : undefined
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: entry }) => (
          <View style={styles.entry}>
            {entry.type === "message" ? (
              <MessageBubble message={entry} />
            ) : (
              <ReportCard report={entry} onPress={onReportPress} />
            )}
            {entry.revision === null && <DeliveryStatus entry={entry} />}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginVertical: 4 },
  entry: { gap: 4, paddingHorizontal: spacing.cardPadding, paddingVertical: 5 },
});
