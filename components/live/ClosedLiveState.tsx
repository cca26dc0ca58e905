import { router } from "expo-router";
import { CalendarXIcon } from "phosphor-react-native/src/icons/CalendarX";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { FlagCheckeredIcon } from "phosphor-react-native/src/icons/FlagCheckered";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import type { HuntPhase } from "@/lib/huntTiming";

const ICONS = {
  over: FlagCheckeredIcon,
  cancelled: CalendarXIcon,
  notOpen: ClockIcon,
};

interface Props {
  huntDayId: string;
  phase: HuntPhase;
}

/** Why a participant cannot enter live mode. */
export function ClosedLiveState({ huntDayId, phase }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = phase === "over" || phase === "cancelled" ? phase : "notOpen";

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`live.closed.${reason}.title`)}
      message={t(`live.closed.${reason}.message`)}
    >
      {reason === "over" && (
        <Button
          label={t("summary.open")}
          onPress={() => router.replace(`/hunt-days/${huntDayId}/summary`)}
        />
      )}
      <Button
        label={t("live.closed.huntDay")}
        variant={reason === "over" ? "secondary" : "primary"}
        onPress={() => router.dismissTo(`/hunt-days/${huntDayId}`)}
      />
      {reason === "over" && (
        <Button
          label={t("live.closed.chat")}
          variant="secondary"
          onPress={() => router.navigate(`/chat/${huntDayId}`)}
        />
      )}
    </EmptyState>
  );
}
