import { router } from "expo-router";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { ListRow } from "@/components/common/ListRow";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { joinDetails } from "@/lib/formatting";
import type { User } from "@/services/database/schema/accounts";
import { colors } from "@/theme";

// A pending row keeps its action, and a badge beside it would leave no width for the name.
const PENDING_ICON = (
  <ClockIcon size={20} weight="bold" color={colors.accentText} />
);

interface Props {
  hunter: User;
  /** The friendship, block or membership whose pending or failed state the row shows. */
  entityKey: string;
  /** Follows the country. */
  detail?: string;
  /** A control beside the row. */
  action?: ReactNode;
  /** Controls below the row. */
  children?: ReactNode;
}

/** Opens the hunter's page. A failed write replaces the controls, since later writes would wait behind it. */
export function HunterRow({
  hunter,
  entityKey,
  detail,
  action,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const syncStatus = useSyncStatus(entityKey);
  const country = hunter.country && t(`common.countries.${hunter.country}`);
  const isPending = syncStatus.state === "pending";
  const hasFailed = syncStatus.state === "failed";
  const controls = hasFailed ? (
    <SyncFailure item={syncStatus.failedItem} />
  ) : (
    children
  );

  return (
    <>
      <ListRow
        title={hunter.displayName}
        subtitle={joinDetails(
          isPending ? t("friends.unsent") : country,
          detail,
        )}
        leading={<Avatar user={hunter} />}
        trailing={isPending ? PENDING_ICON : undefined}
        badge={hasFailed && <SyncBadge state="failed" />}
        action={!hasFailed && action}
        onPress={() => router.push(`/hunters/${hunter.id}`)}
      />
      {controls && <View style={styles.controls}>{controls}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: 14 },
});
