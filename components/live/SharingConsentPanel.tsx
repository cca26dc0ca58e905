import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { IconTile } from "@/components/common/IconTile";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { colors, floatingShadow, radii, spacing } from "@/theme";

const TERMS = [
  { labelKey: "live.explanation.audience", icon: UsersThreeIcon },
  { labelKey: "live.explanation.duration", icon: TimerIcon },
  { labelKey: "live.explanation.retention", icon: TrashIcon },
  { labelKey: "alerts.reception.term", icon: BellRingingIcon },
] as const;

interface Props {
  hunt: LiveHunt;
  onHeightChange: (height: number) => void;
}

/**
 * Asks once per hunt, before any system prompt and before any position is recorded.
 * It is not modal, so that the other participants stay visible and the SOS button usable.
 */
export function SharingConsentPanel({
  hunt,
  onHeightChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { requestSharing, pauseSharing } = usePositionSharing(hunt);

  return (
    <View
      // A hidden screen has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onHeightChange(layout.height)
      }
      style={[styles.panel, { paddingBottom }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Badge
          tone="accent"
          icon={EyeSlashIcon}
          label={t("live.explanation.status")}
          style={styles.status}
        />
        <AppText role="heading" variant="header">
          {t("live.explanation.title")}
        </AppText>
        <AppText color="textSecondary">{t("live.explanation.message")}</AppText>
        {TERMS.map(({ labelKey, icon }) => (
          <View key={labelKey} style={styles.term}>
            <IconTile icon={icon} size={26} />
            <AppText style={styles.termText}>{t(labelKey)}</AppText>
          </View>
        ))}
      </ScrollView>
      <ButtonRow>
        <Button
          label={t("common.actions.notNow")}
          variant="secondary"
          onPress={pauseSharing}
        />
        <Button label={t("live.explanation.accept")} onPress={requestSharing} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingHorizontal: spacing.sheetMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  content: { gap: 6, paddingTop: spacing.cardPadding, paddingBottom: 12 },
  status: { alignSelf: "flex-start", maxWidth: "100%" },
  term: { flexDirection: "row", alignItems: "center", gap: 10 },
  termText: { flex: 1 },
});
