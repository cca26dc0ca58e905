import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsOffline } from "@/hooks/useIsOffline";
import { MINUTE_MS } from "@/lib/time";
import {
  getLiveHunts,
  isLiveModeActive,
  type LiveHunt,
} from "@/services/database/queries/liveHunts";
import { colors, sizes, spacing } from "@/theme";

type BarStatus = "notOpened" | "waiting" | "offline" | "sharing" | "notSharing";

function getBarStatus(
  hunt: LiveHunt,
  isSharing: boolean,
  isOffline: boolean,
): BarStatus {
  if (hunt.openedAt === null) {
    return "notOpened";
  }
  if (hunt.state === "scheduled") {
    return "waiting";
  }
  if (isOffline) {
    return "offline";
  }
  return isSharing ? "sharing" : "notSharing";
}

function LiveHuntBar({ hunt }: { hunt: LiveHunt }): ReactNode {
  const { t } = useTranslation();
  const { isSharing } = usePositionSharing(hunt);
  const isOffline = useIsOffline();
  const status = t(`live.bar.${getBarStatus(hunt, isSharing, isOffline)}`);

  return (
    <Touchable
      aria-label={t("live.bar.label", { title: hunt.title, status })}
      onPress={() => router.navigate(`/live/${hunt.id}`)}
      style={styles.bar}
    >
      <BroadcastIcon size={26} weight="bold" color={colors.text} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {hunt.title}
        </AppText>
        <AppText variant="label">{status}</AppText>
      </View>
      <CaretUpIcon size={20} weight="bold" color={colors.text} />
    </Touchable>
  );
}

/** Leads from the tabs to each live hunt that the user takes part in. */
export function LiveHuntBars(): ReactNode {
  const hunts = useDatabaseQuery(getLiveHunts);
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  return hunts
    .filter((hunt) => isLiveModeActive(hunt, timeMs))
    .map((hunt) => <LiveHuntBar key={hunt.id} hunt={hunt} />);
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sheetMargin,
    paddingVertical: 6,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
});
