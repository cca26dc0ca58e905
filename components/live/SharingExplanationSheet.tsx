import { BellRingingIcon } from "phosphor-react-native/src/icons/BellRinging";
import { NavigationArrowIcon } from "phosphor-react-native/src/icons/NavigationArrow";
import { TimerIcon } from "phosphor-react-native/src/icons/Timer";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { IconTile } from "@/components/common/IconTile";
import { Sheet } from "@/components/common/Sheet";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import type { LiveHunt } from "@/services/database/queries/liveHunts";

const TERMS = [
  { labelKey: "live.explanation.audience", icon: UsersThreeIcon },
  { labelKey: "live.explanation.duration", icon: TimerIcon },
  { labelKey: "live.explanation.retention", icon: TrashIcon },
  { labelKey: "alerts.reception.term", icon: BellRingingIcon },
] as const;

/** Asks once per hunt, before any system prompt and before any position is recorded. */
export function SharingExplanationSheet({
  hunt,
}: {
  hunt: LiveHunt;
}): ReactNode {
  const { t } = useTranslation();
  const { requestSharing, pauseSharing } = usePositionSharing(hunt);

  return (
    <Sheet
      isVisible={hunt.sharing === "unanswered"}
      onClose={pauseSharing}
      title={t("live.explanation.title")}
      isTitleHidden
      footer={
        <>
          <Button
            label={t("live.explanation.accept")}
            onPress={requestSharing}
          />
          <Button
            label={t("common.actions.notNow")}
            variant="text"
            onPress={pauseSharing}
          />
        </>
      }
    >
      <IconTile icon={NavigationArrowIcon} size={64} />
      <AppText role="heading" variant="cardTitle">
        {t("live.explanation.title")}
      </AppText>
      <AppText color="textSecondary">{t("live.explanation.message")}</AppText>
      <View style={styles.terms}>
        {TERMS.map(({ labelKey, icon }) => (
          <View key={labelKey} style={styles.term}>
            <IconTile icon={icon} />
            <AppText style={styles.termText}>{t(labelKey)}</AppText>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  terms: { gap: 12, paddingBottom: 8 },
  term: { flexDirection: "row", alignItems: "center", gap: 10 },
  termText: { flex: 1 },
});
