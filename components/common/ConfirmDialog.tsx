import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { colors, durationsMs, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { IconTile } from "./IconTile";

interface Props {
  isVisible: boolean;
  /** Called for both choices. It must set `isVisible` to false. */
  onClose: () => void;
  onConfirm: () => void;
  icon: Icon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Gives the confirmation a red outline and fills the safe choice. */
  isDestructive?: boolean;
}

export function ConfirmDialog({
  isVisible,
  onClose,
  onConfirm,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
}: Props): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(durationsMs.dialog)}
        style={styles.scrim}
      >
        <View style={styles.dialog}>
          <ScrollView
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
          >
            <View style={styles.icon}>
              <IconTile
                icon={icon}
                tone={isDestructive ? "accent" : "primary"}
                size={48}
              />
            </View>
            <AppText role="heading" variant="cardTitle" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <ButtonRow>
              {isDestructive && (
                <Button
                  label={confirmLabel}
                  variant="destructive"
                  onPress={confirmAction}
                />
              )}
              <Button
                label={cancelLabel ?? t("common.actions.cancel")}
                variant={isDestructive ? "primary" : "secondary"}
                onPress={onClose}
              />
              {!isDestructive && (
                <Button label={confirmLabel} onPress={confirmAction} />
              )}
            </ButtonRow>
          </View>
        </View>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.textMargin,
    paddingVertical: 56,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    overflow: "hidden",
    width: "100%",
    maxWidth: 332,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: 10, paddingHorizontal: 18, paddingTop: 22 },
  icon: { alignItems: "center" },
  buttons: { padding: 18 },
});
