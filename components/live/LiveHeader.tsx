import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SosButton } from "@/components/alerts/SosButton";
import { AppText } from "@/components/common/AppText";
import { RoundButton } from "@/components/common/RoundButton";
import { Touchable } from "@/components/common/Touchable";
import {
  isLocated,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { navigateBack } from "@/lib/navigation";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

interface Props {
  hunt: LiveHunt;
  onTitlePress: () => void;
}

export function LiveHeader({ hunt, onTitlePress }: Props): ReactNode {
  const { t } = useTranslation();
  const participants = useLiveParticipants(hunt.id).filter(
    ({ isCounted }) => isCounted,
  );
  const isRollCallComplete =
    participants.length > 1 &&
    participants.every(({ user }) => user.attendance !== "unknown");

  return (
    <View style={styles.header}>
      <RoundButton
        icon={CaretDownIcon}
        label={t("live.header.minimize")}
        size={sizes.touchTarget}
        isFloating
        onPress={navigateBack}
      />
      <Touchable onPress={onTitlePress} style={styles.card}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {hunt.title}
        </AppText>
        <View style={styles.status}>
          <View style={styles.dot} />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.statusText}
          >
            {hunt.state === "scheduled"
              ? t("live.bar.waiting")
              : t(
                  isRollCallComplete
                    ? "rosters.live.located"
                    : "live.header.located",
                  {
                    count: participants.filter(isLocated).length,
                    participantCount: participants.length,
                  },
                )}
          </AppText>
        </View>
      </Touchable>
      <SosButton huntDayId={hunt.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  card: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  status: { flexDirection: "row", alignItems: "center", gap: 5 },
  statusText: { flexShrink: 1 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
