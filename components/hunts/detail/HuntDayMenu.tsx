import { router } from "expo-router";
import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet, type SheetAction } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { useSession } from "@/hooks/useSession";
import { type HuntPhase, isOpenPhase } from "@/lib/huntTiming";
import { translateErrorCode } from "@/locales";
import { reportFailure } from "@/services/api/errors";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { shareCalendarFile } from "@/services/operations/calendarExport";
import { cancelHuntDay } from "@/services/operations/huntDays";
import { showToast } from "@/stores/toastStore";
import { sizes } from "@/theme";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
  isFloating: boolean;
}

export function HuntDayMenu({ huntDay, phase, isFloating }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isOrganiser = huntDay.ownStatus === "organiser";
  // Also true after the end time, so that a mistyped date can be corrected.
  const isUnstarted = huntDay.state === "scheduled";

  function addToCalendar(): void {
    shareCalendarFile(session, huntDay).catch((error) => {
      const failure = reportFailure(session.adapters.crashReporter, error);
      showToast(translateErrorCode(failure.code));
    });
  }

  const actions: (SheetAction | false)[] = [
    isOrganiser &&
      (isUnstarted || phase === "live") && {
        label: t("common.actions.edit"),
        icon: PencilSimpleIcon,
        onPress: () => router.push(`/hunt-days/${huntDay.id}/edit`),
      },
    isOrganiser && {
      label: t("hunts.detail.duplicate"),
      description: t("hunts.detail.duplicateDetail"),
      icon: CopyIcon,
      onPress: () => router.push(`/hunt-days/${huntDay.id}/duplicate`),
    },
    isOpenPhase(phase) && {
      label: t("hunts.detail.addToCalendar"),
      icon: CalendarPlusIcon,
      onPress: addToCalendar,
    },
    isOrganiser &&
      isUnstarted && {
        label: t("hunts.cancel.action"),
        icon: CalendarXIcon,
        isDestructive: true,
        onPress: () => setIsDialogVisible(true),
      },
  ];

  return (
    <>
      <View style={styles.button}>
        {actions.some(Boolean) && (
          <RoundButton
            icon={DotsThreeIcon}
            label={t("common.actions.more")}
            isFloating={isFloating}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </View>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={huntDay.title}
        actions={actions}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => cancelHuntDay(session, huntDay.id)}
        icon={CalendarXIcon}
        title={t("hunts.cancel.title")}
        message={t("hunts.cancel.message")}
        confirmLabel={t("hunts.cancel.action")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.roundButton },
});
