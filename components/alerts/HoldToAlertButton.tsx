import { WarningOctagonIcon } from "phosphor-react-native/src/icons/WarningOctagon";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/common/AppText";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { colors, radii } from "@/theme";

const HOLD_DURATION_MS = 1500;
const PRESS_RETENTION_OFFSET = 80;

/** A short press asks for confirmation instead, which also serves screen readers and switch access. */
export function HoldToAlertButton({
  onAlert,
}: {
  onAlert: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const progressStyle = useAnimatedStyle(() => ({
    width: withTiming(isHeld ? "100%" : "0%", {
      duration: isHeld ? HOLD_DURATION_MS : 0,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  // Not onLongPress, which a finger movement of 10 points cancels.
  const completeHold = useEffectEvent(onAlert);
  useEffect(() => {
    const timer = isHeld
      ? setTimeout(() => completeHold(), HOLD_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isHeld]);

  return (
    <>
      <Pressable
        role="button"
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}
      >
        <Animated.View style={[styles.progress, progressStyle]} />
        <View style={styles.content}>
          <WarningOctagonIcon size={28} weight="fill" color={colors.surface} />
          <AppText variant="header" color="surface" style={styles.label}>
            {t("alerts.sos.hold")}
          </AppText>
        </View>
      </Pressable>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={onAlert}
        icon={WarningOctagonIcon}
        title={t("alerts.sos.confirmTitle")}
        message={t("alerts.sos.confirmMessage")}
        confirmLabel={t("alerts.sos.confirm")}
        isDestructive={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    overflow: "hidden",
    borderRadius: radii.button,
    backgroundColor: colors.danger,
  },
  progress: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    minHeight: 76,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});
