import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Card } from "@/components/common/Card";
import { IconTile } from "@/components/common/IconTile";
import { Photo } from "@/components/common/Photo";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useLocale } from "@/hooks/useLocale";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import {
  formatCoordinate,
  formatDistance,
  joinDetails,
} from "@/lib/formatting";
import type { ApiSchemas } from "@/services/api/types";
import type { SyncStatus } from "@/services/database/queries/outboxItems";
import { colors, radii, spacing } from "@/theme";

import { CATEGORY_ICONS } from "./categoryIcons";

const STATUS_BADGES = {
  submitted: { tone: "neutral", icon: PaperPlaneTiltIcon },
  received: { tone: "primary", icon: CheckCircleIcon },
  closed: { tone: "neutral", icon: ArchiveIcon },
} as const;

interface Props {
  observation: ApiSchemas["Observation"];
  /** Replaces the status badge while the observation is unsent. */
  syncState?: SyncStatus["state"];
  /** Actions below the observation. */
  children?: ReactNode;
}

export function ObservationCard({
  observation,
  syncState = "synced",
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const age = useRelativeTime(observation.createdAt);
  const { category, status, description, mediaKey, accuracyM } = observation;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={CATEGORY_ICONS[category]} size={40} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">
            {t(`observations.categories.${category}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {age}
          </AppText>
        </View>
      </View>
      {description !== "" && <AppText selectable>{description}</AppText>}
      {mediaKey && (
        <Photo
          mediaKey={mediaKey}
          label={t("observations.photo")}
          style={styles.photo}
        />
      )}
      <View style={styles.footer}>
        <View style={styles.position}>
          <MapPinIcon size={16} color={colors.textSecondary} />
          <AppText
            selectable
            variant="secondary"
            color="textSecondary"
            style={styles.coordinates}
          >
            {joinDetails(
              formatCoordinate(observation),
              accuracyM !== null && `±${formatDistance(accuracyM, locale)}`,
            )}
          </AppText>
        </View>
        <SyncBadge state={syncState}>
          <Badge
            label={t(`observations.statuses.${status}`)}
            {...STATUS_BADGES[status]}
          />
        </SyncBadge>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
  photo: { aspectRatio: 16 / 9, borderRadius: radii.tile },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
  },
  position: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 4,
  },
  coordinates: { flexShrink: 1 },
});
