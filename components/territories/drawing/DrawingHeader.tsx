import { ArrowUUpLeftIcon } from "phosphor-react-native/src/icons/ArrowUUpLeft";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { BackButton } from "@/components/common/BackButton";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import type { DrawingEditor } from "@/hooks/territories/useDrawing";
import { navigateBack } from "@/lib/navigation";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

interface Props {
  editor: DrawingEditor;
  hint: string;
}

/** Closing discards the drawing after a confirmation. The system's back action keeps it as a draft. */
export function DrawingHeader({ editor, hint }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function discardAndClose(): void {
    editor.discardDrawing();
    navigateBack();
  }

  return (
    <View style={styles.row}>
      <BackButton
        kind="close"
        isFloating
        onPress={
          editor.hasChanges ? () => setIsDialogVisible(true) : navigateBack
        }
      />
      <View style={styles.hint}>
        <AppText variant="label" isCentered maxFontSizeMultiplier={1.2}>
          {hint}
        </AppText>
      </View>
      <RoundButton
        icon={ArrowUUpLeftIcon}
        label={t("territories.drawing.undo")}
        isFloating
        isRepeatable
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={discardAndClose}
        icon={TrashIcon}
        title={t("territories.drawing.discard.title")}
        message={t("territories.drawing.discard.message")}
        confirmLabel={t("territories.drawing.discard.action")}
        cancelLabel={t("territories.drawing.discard.keep")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  hint: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
});
