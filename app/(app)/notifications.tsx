import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { RoundButton } from "@/components/common/RoundButton";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { renderRefreshControl } from "@/components/common/renderRefreshControl";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { getNotifications } from "@/services/database/queries/notifications";
import { markNotificationsRead } from "@/services/operations/notifications";
import { notificationsPull } from "@/services/sync/features/notifications";
import { spacing } from "@/theme";

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const notifications = useDatabaseQuery(getNotifications);
  const loadState = usePull(notificationsPull);
  const paddingBottom = useBottomPadding();
  const unreadIds = notifications
    .filter(({ isRead }) => !isRead)
    .map(({ id }) => id);

  return (
    <Screen>
      <ScreenHeader
        title={t("notifications.title")}
        action={
          unreadIds.length > 0 && (
            <RoundButton
              icon={ChecksIcon}
              label={t("notifications.markAllRead")}
              onPress={() =>
                runOperation((session) =>
                  markNotificationsRead(session, unreadIds),
                )
              }
            />
          )
        }
      />
      {notifications.length > 0 ? (
        <FlashList
          data={notifications}
          keyExtractor={(notification) => notification.id}
          renderItem={({ item, index }) => (
            <RowGroupItem rowIndex={index} rowCount={notifications.length}>
              <NotificationRow notification={item} />
            </RowGroupItem>
          )}
          refreshControl={renderRefreshControl(loadState)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.cardMargin,
            paddingBottom,
          }}
        />
      ) : (
        <CardStack loadState={loadState}>
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("notifications.empty.title")}
              message={t("notifications.empty.message")}
            >
              <Button
                label={t("notifications.empty.action")}
                variant="secondary"
                onPress={() => router.push("/hunters")}
              />
            </EmptyState>
          </LoadFallback>
        </CardStack>
      )}
    </Screen>
  );
}
