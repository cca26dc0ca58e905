import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PinPicker } from "@/components/map/PinPicker";
import type { ObservationPosition } from "@/lib/validation/observation";
import { colors, radii, spacing } from "@/theme";

import { MissingPosition } from "./MissingPosition";
import { PositionPreview } from "./PositionPreview";
import { PositionStatus } from "./PositionStatus";

interface Props {
  position: ObservationPosition | null;
  isFollowingGps: boolean;
  onConfirm: (position: Omit<ObservationPosition, "isConfirmed">) => void;
  onFollowGps: () => void;
}

export function ObservationPositionField({
  position,
  isFollowingGps,
  onConfirm,
  onFollowGps,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <View style={styles.frame}>
      {position ? (
        <>
          <PositionPreview
            position={position}
            onMove={() => setIsPickerVisible(true)}
          />
          <PositionStatus
            position={position}
            isFollowingGps={isFollowingGps}
            onConfirm={() => onConfirm(position)}
            onFollowGps={onFollowGps}
          />
        </>
      ) : (
        <MissingPosition onPlacePin={() => setIsPickerVisible(true)} />
      )}
      <PinPicker
        isVisible={isPickerVisible}
        title={t("observations.position.pin")}
        territoryId={null}
        initialPosition={position}
        onConfirm={(coordinate) =>
          onConfirm({ ...coordinate, accuracyM: null })
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
