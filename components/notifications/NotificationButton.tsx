import { router } from "expo-router";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/common/RoundButton";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { countUnreadNotifications } from "@/services/database/queries/notifications";

export function NotificationButton(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useDatabaseQuery(countUnreadNotifications);
  return (
    <RoundButton
      icon={BellIcon}
      label={t("notifications.open", { count: unreadCount })}
      hasUnreadMark={unreadCount > 0}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
