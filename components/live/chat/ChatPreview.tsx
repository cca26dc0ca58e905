import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Touchable } from "@/components/common/Touchable";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useEntryByline } from "@/hooks/live/useEntryByline";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { formatAnimalCount } from "@/lib/species";
import {
  type ChatEntry,
  getChatEntryKey,
} from "@/services/database/queries/chatEntries";
import { colors, radii, sizes } from "@/theme";

interface Props {
  entry: ChatEntry;
  unreadCount: number;
  onPress: () => void;
}

export function ChatPreview({ entry, unreadCount, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { authorName, time } = useEntryByline(entry);
  const syncStatus = useSyncStatus(getChatEntryKey(entry));

  return (
    <Touchable onPress={onPress} style={styles.preview}>
      <Avatar user={entry.author} size={36} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {authorName}{" "}
          <AppText variant="secondary" color="textSecondary">
            {time}
          </AppText>
        </AppText>
        <AppText numberOfLines={1}>
          {entry.type === "message" ? entry.text : formatAnimalCount(entry)}
        </AppText>
      </View>
      <SyncBadge state={syncStatus.state} />
      {unreadCount > 0 && (
        <View
          role="img"
          aria-label={t("live.chat.unread", { count: unreadCount })}
          style={styles.unreadCount}
        >
          <AppText variant="badge" color="surface">
            {unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
  unreadCount: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
