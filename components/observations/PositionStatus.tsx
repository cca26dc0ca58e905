import { CrosshairIcon } from "phosphor-react-native/src/icons/Crosshair";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { RoundButton } from "@/components/common/RoundButton";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useLocale } from "@/hooks/useLocale";
import { formatDistance } from "@/lib/formatting";
import {
  isConfirmationRequired,
  type ObservationPosition,
} from "@/lib/validation/observation";
import { sizes, spacing } from "@/theme";

interface Props {
  position: ObservationPosition;
  isFollowingGps: boolean;
  onConfirm: () => void;
  onFollowGps: () => void;
}

function getPositionStatus(
  position: ObservationPosition,
  isFollowingGps: boolean,
): "inaccurate" | "confirmed" | "accurate" | "restored" {
  if (isConfirmationRequired(position)) {
    return "inaccurate";
  }
  if (position.isConfirmed) {
    return "confirmed";
  }
  return isFollowingGps ? "accurate" : "restored";
}

export function PositionStatus({
  position,
  isFollowingGps,
  onConfirm,
  onFollowGps,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isPermitted } = useLocationPermission();
  const status = getPositionStatus(position, isFollowingGps);
  const isInaccurate = status === "inaccurate";
  const accuracy =
    position.accuracyM === null
      ? ""
      : formatDistance(position.accuracyM, locale);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          variant="secondaryStrong"
          color={isInaccurate ? "accentText" : "text"}
        >
          {t(`observations.position.${status}.title`, { accuracy })}
        </AppText>
        <AppText
          variant="secondary"
          color={isInaccurate ? "accentText" : "textSecondary"}
        >
          {t(`observations.position.${status}.message`, { accuracy })}
        </AppText>
      </View>
      {isInaccurate && (
        <Button
          label={t("observations.position.confirm")}
          variant="secondary"
          size="small"
          onPress={onConfirm}
        />
      )}
      {!isInaccurate && !isFollowingGps && isPermitted && (
        <RoundButton
          icon={CrosshairIcon}
          label={t("observations.position.followGps")}
          onPress={onFollowGps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    minHeight: sizes.roundButton,
    marginTop: spacing.gap,
  },
  texts: { flex: 1, paddingLeft: spacing.gap },
});
