import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { AnswerButtons } from "@/components/common/AnswerButtons";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useSession } from "@/hooks/useSession";
import { canOpenLiveMode, type HuntPhase, isOpenPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import {
  answerInvitation,
  removeInvitation,
  requestParticipation,
} from "@/services/operations/invitations";

import { FooterHint } from "./FooterHint";
import { LeaveHuntButton } from "./LeaveHuntButton";
import { StartLiveButton } from "./StartLiveButton";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
  timeMs: number;
}

function MainActions({ huntDay, phase, timeMs }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const canJoin = canOpenLiveMode(huntDay, phase, useIsOffline());
  const runGuardedAction = useDoubleTapGuard();
  const sendAnswer = (status: "accepted" | "declined"): void =>
    runGuardedAction(() => answerInvitation(session, huntDay.id, status));
  const joinButton = (
    <Button
      variant="accent"
      icon={BroadcastIcon}
      label={t("hunts.liveMode.join")}
      onPress={() => router.navigate(`/live/${huntDay.id}`)}
    />
  );

  switch (huntDay.ownStatus) {
    case "organiser":
      return canJoin ? (
        joinButton
      ) : (
        <StartLiveButton huntDay={huntDay} timeMs={timeMs} />
      );
    case "accepted":
      return (
        <>
          {canJoin && phase !== "live" && (
            <FooterHint text={t("hunts.liveMode.offline")} />
          )}
          {canJoin ? (
            joinButton
          ) : (
            <Notice
              tone="primary"
              icon={CheckCircleIcon}
              message={t("hunts.liveMode.waiting")}
            />
          )}
          <LeaveHuntButton huntDayId={huntDay.id} />
        </>
      );
    case "invited":
      return (
        <AnswerButtons
          name={huntDay.title}
          size="regular"
          onAccept={() => sendAnswer("accepted")}
          onDecline={() => sendAnswer("declined")}
        />
      );
    case "declined":
      return (
        <>
          <FooterHint text={t("hunts.answer.declined")} />
          <Button
            variant="secondary"
            label={t("hunts.answer.join")}
            onPress={() => sendAnswer("accepted")}
          />
        </>
      );
    case "requested":
      return (
        <>
          <FooterHint text={t("hunts.requests.waiting")} />
          <Button
            variant="secondary"
            label={t("hunts.requests.withdraw")}
            onPress={() =>
              removeInvitation(session, huntDay.id, session.userId)
            }
          />
        </>
      );
    case null:
      return (
        <>
          <FooterHint text={t("hunts.requests.hint")} />
          <Button
            label={t("hunts.requests.send")}
            onPress={() => requestParticipation(session, huntDay.id)}
          />
        </>
      );
  }
}

export function HuntDayFooter(props: Props): ReactNode {
  return (
    isOpenPhase(props.phase) && (
      <PinnedFooter>
        <MainActions {...props} />
      </PinnedFooter>
    )
  );
}
