import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { IconTile } from "@/components/common/IconTile";
import { Touchable } from "@/components/common/Touchable";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { joinDetails } from "@/lib/formatting";
import type { ApiSchemas } from "@/services/api/types";
import { markNotificationsRead } from "@/services/operations/notifications";
import { colors, radii } from "@/theme";

import { NOTIFICATION_KINDS } from "./notificationKinds";

const AVATAR_SIZE = 44;

export function NotificationRow({
  notification,
}: {
  notification: ApiSchemas["Notification"];
}): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const age = useRelativeTime(notification.createdAt);
  const { id, kind, actor, subjectId, subjectName, isRead } = notification;
  const { icon, tone, openSubject } = NOTIFICATION_KINDS[kind];
  const actorName = actor?.displayName ?? t("notifications.deletedActor");
  const action = t(`notifications.kinds.${kind}`, { subjectName });
  const textColor = isRead ? "textSecondary" : "text";

  function openNotification(): void {
    if (!isRead) {
      runOperation((session) => markNotificationsRead(session, [id]));
    }
    openSubject(subjectId);
  }

  return (
    <Touchable
      aria-label={joinDetails(
        !isRead && t("notifications.unread"),
        `${actorName} ${action}`,
        age,
      )}
      onPress={openNotification}
      style={styles.row}
    >
      {actor ? (
        <View>
          <Avatar user={actor} size={AVATAR_SIZE} />
          <View style={styles.kindIcon}>
            <IconTile icon={icon} tone={tone} size={22} weight="bold" />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={AVATAR_SIZE} weight="bold" />
      )}
      <View style={styles.texts}>
        <AppText color={textColor}>
          <AppText variant="bodyStrong" color={textColor}>
            {actorName}
          </AppText>{" "}
          {action}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {age}
        </AppText>
      </View>
      <View style={[styles.mark, !isRead && styles.unreadMark]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", paddingVertical: 14 },
  kindIcon: {
    position: "absolute",
    right: -9,
    bottom: -8,
    overflow: "hidden",
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, marginLeft: 16, marginRight: 8 },
  mark: {
    alignSelf: "center",
    width: 10,
    height: 10,
    borderRadius: radii.round,
  },
  unreadMark: { backgroundColor: colors.accent },
});
