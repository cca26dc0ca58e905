import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { LiveActions } from "@/components/live/LiveActions";
import { NoNetworkNotice } from "@/components/live/NoNetworkNotice";
import { useChatEntries } from "@/hooks/live/useChatEntries";
import type { ReportEntry } from "@/services/database/queries/chatEntries";
import { spacing } from "@/theme";

import { ChatComposer } from "./ChatComposer";
import { ChatList } from "./ChatList";
import { ChatPreview } from "./ChatPreview";
import { Drawer, type DrawerProps } from "./Drawer";

interface Props extends DrawerProps {
  huntDayId: string;
  onParticipantsPress: () => void;
  onNewReportPress: () => void;
  onReportPress: (report: ReportEntry) => void;
}

/** Collapsed: the last entry and the main buttons. Expanded: the chat. */
export function ChatDrawer({
  huntDayId,
  onParticipantsPress,
  onNewReportPress,
  onReportPress,
  ...drawerProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isExpanded, onExpandedChange } = drawerProps;
  const { entries, unreadCount } = useChatEntries(huntDayId, isExpanded);
  const lastEntry = entries.at(-1);
  const expandChat = (): void => onExpandedChange(true);

  return (
    <Drawer
      {...drawerProps}
      handleLabel={t(isExpanded ? "live.chat.close" : "live.chat.open")}
    >
      {isExpanded ? (
        <>
          <View style={styles.section}>
            <NoNetworkNotice />
          </View>
          {lastEntry ? (
            <ChatList entries={entries} isLive onReportPress={onReportPress} />
          ) : (
            <ScrollView contentContainerStyle={styles.emptyChat}>
              <EmptyState
                isCompact
                title={t("live.chat.emptyTitle")}
                message={t("live.chat.emptyMessage")}
              />
            </ScrollView>
          )}
          <View style={styles.section}>
            <ChatComposer huntDayId={huntDayId} />
          </View>
        </>
      ) : (
        <View style={styles.section}>
          {lastEntry && (
            <ChatPreview
              entry={lastEntry}
              unreadCount={unreadCount}
              onPress={expandChat}
            />
          )}
          <LiveActions
            onParticipantsPress={onParticipantsPress}
            onReportPress={onNewReportPress}
            onChatPress={expandChat}
          />
        </View>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingHorizontal: spacing.cardPadding },
  emptyChat: { flexGrow: 1, justifyContent: "center" },
});
