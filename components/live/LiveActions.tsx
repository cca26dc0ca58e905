import type { Icon } from "phosphor-react-native";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { Touchable } from "@/components/common/Touchable";
import { colors, radii, sizes } from "@/theme";

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
}

interface Props {
  onParticipantsPress: () => void;
  onReportPress: () => void;
  onChatPress: () => void;
}

function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <ButtonIcon size={28} color={colors.primary} />
    </Touchable>
  );
}

export function LiveActions({
  onParticipantsPress,
  onReportPress,
  onChatPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={UsersThreeIcon}
        label={t("live.participants.title")}
        onPress={onParticipantsPress}
      />
      <Button
        label={t("live.report.action")}
        icon={PawPrintIcon}
        variant="accent"
        size="large"
        onPress={onReportPress}
        style={styles.reportButton}
      />
      <IconButton
        icon={ChatCircleIcon}
        label={t("live.chat.title")}
        onPress={onChatPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  reportButton: { flex: 1, paddingHorizontal: 4 },
  iconButton: {
    width: sizes.liveButton,
    minHeight: sizes.liveButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
});
