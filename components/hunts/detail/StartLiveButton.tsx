import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { formatTime } from "@/lib/formatting";
import { getStartWindowOpeningMs } from "@/lib/huntTiming";
import type { HuntDay } from "@/services/database/schema/hunts";
import { startLiveHunt } from "@/services/operations/huntDays";

import { FooterHint } from "./FooterHint";

export function StartLiveButton({
  huntDay,
  timeMs,
}: {
  huntDay: HuntDay;
  timeMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const locale = useLocale();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const openingMs = getStartWindowOpeningMs(huntDay);
  const isTooEarly = timeMs < openingMs;

  function startAndOpenLiveMode(): void {
    startLiveHunt(session, huntDay.id);
    router.push(`/live/${huntDay.id}`);
  }

  return (
    <>
      {isTooEarly && (
        <FooterHint
          text={t("hunts.liveMode.opensAt", {
            time: formatTime(openingMs, locale, huntDay.timeZone),
          })}
        />
      )}
      <Button
        variant="accent"
        icon={BroadcastIcon}
        label={t("hunts.liveMode.start")}
        isDisabled={isTooEarly}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={startAndOpenLiveMode}
        isDestructive={false}
        icon={BroadcastIcon}
        title={t("hunts.liveMode.startTitle")}
        message={t("hunts.liveMode.startMessage")}
        confirmLabel={t("hunts.liveMode.startConfirm")}
        cancelLabel={t("common.actions.notNow")}
      />
    </>
  );
}
