import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Touchable } from "@/components/common/Touchable";
import { useEntryByline } from "@/hooks/live/useEntryByline";
import type { MessageEntry } from "@/services/database/queries/chatEntries";
import { colors, radii } from "@/theme";

export function MessageBubble({
  message,
}: {
  message: MessageEntry;
}): ReactNode {
  const { isOwn, authorName, time } = useEntryByline(message);

  if (isOwn) {
    return (
      <View accessible style={[styles.bubble, styles.ownBubble]}>
        <AppText color="surface">{message.text}</AppText>
        <AppText variant="caption" color="primarySoft" style={styles.ownTime}>
          {time}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={message.author.displayName}
        hitSlop={8}
        onPress={() => router.navigate(`/hunters/${message.authorId}`)}
      >
        <Avatar user={message.author} size={32} />
      </Touchable>
      <View accessible style={styles.bubble}>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="secondaryStrong" color="textSecondary">
            {authorName}
          </AppText>{" "}
          · {time}
        </AppText>
        <AppText>{message.text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  ownBubble: {
    alignSelf: "flex-end",
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  ownTime: { textAlign: "right" },
});
