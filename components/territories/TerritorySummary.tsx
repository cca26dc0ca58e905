import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { AvatarStack } from "@/components/common/AvatarStack";
import { Badge } from "@/components/common/Badge";
import { Card } from "@/components/common/Card";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useOfflineMapStatus } from "@/hooks/map/useOfflineMapStatus";
import { useTerritoryDetails } from "@/hooks/territories/useTerritoryDetails";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { createMoment } from "@/lib/time";
import { getShares } from "@/services/database/queries/territoryShares";
import type { Territory } from "@/services/database/schema/territories";
import { getTerritoryKey } from "@/services/sync/features/territories";

import { TerritoryThumbnail } from "./TerritoryThumbnail";

const MAX_AVATAR_COUNT = 4;

interface Props {
  territory: Territory;
}

function ShareSummary({ territory }: Props): ReactNode {
  const { t } = useTranslation();
  const shares = useDatabaseQuery(getShares, territory.id);
  const users = shares
    .flatMap(({ user }) => user ?? [])
    .slice(0, MAX_AVATAR_COUNT);

  if (shares.length === 0) {
    return <Badge tone="neutral" label={t("territories.list.notShared")} />;
  }
  return users.length === shares.length ? (
    <AvatarStack users={users} />
  ) : (
    <Badge
      tone="neutral"
      label={t("territories.list.shareCount", { count: shares.length })}
    />
  );
}

function AccessBadge({ territory }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { role, guestHuntStartsAt } = territory;

  switch (role) {
    case "owner":
      return <ShareSummary territory={territory} />;
    case "editor":
    case "viewer":
      return (
        <Badge
          tone="neutral"
          icon={role === "viewer" ? EyeIcon : PencilSimpleIcon}
          label={t(`territories.roles.${role}`)}
        />
      );
    case "guest": {
      const date =
        guestHuntStartsAt &&
        createMoment(guestHuntStartsAt, locale).format(
          locale === "fr" ? "Do MMMM" : "D MMMM",
        );
      return (
        <Badge
          tone="accent"
          label={
            date
              ? t("territories.roles.guestOnDate", { date })
              : t("territories.roles.guest")
          }
        />
      );
    }
  }
}

export function TerritorySummary({ territory }: Props): ReactNode {
  const { t } = useTranslation();
  const details = useTerritoryDetails(territory);
  const { isAvailable } = useOfflineMapStatus(territory.id);
  const { state } = useSyncStatus(getTerritoryKey(territory.id));

  return (
    <Card style={styles.card}>
      <TerritoryThumbnail territoryId={territory.id} size={88} />
      <View style={styles.texts}>
        <AppText variant="header" numberOfLines={2}>
          {territory.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {details}
        </AppText>
        <View style={styles.badges}>
          {isAvailable && (
            <Badge
              icon={CheckCircleIcon}
              label={t("territories.list.offline")}
            />
          )}
          <SyncBadge state={state}>
            <AccessBadge territory={territory} />
          </SyncBadge>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: 10 },
  texts: { flex: 1 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    marginTop: 6,
  },
});
