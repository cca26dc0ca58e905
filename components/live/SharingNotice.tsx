import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import {
  isLocated,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useSession } from "@/hooks/useSession";
import type { LiveHunt } from "@/services/database/queries/liveHunts";

/** The first reason, if any, why the others do not see this phone's exact position. */
export function SharingNotice({ hunt }: { hunt: LiveHunt }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { permission, isSharing, requestSharing } = usePositionSharing(hunt);
  const hasRecentFix = useLiveParticipants(hunt.id).some(
    (participant) => participant.user.id === userId && isLocated(participant),
  );
  const shareButton = (
    <Button
      size="small"
      variant="accent"
      label={t("live.participants.sharing")}
      onPress={requestSharing}
    />
  );
  const settingsButton = (
    <Button
      size="small"
      variant="accent"
      label={t("common.actions.openSettings")}
      onPress={() => void Linking.openSettings()}
    />
  );

  if (permission === null || hunt.sharing === "unanswered") {
    return null;
  }
  if (
    permission === "denied" ||
    permission === "blocked" ||
    permission === "undetermined"
  ) {
    return (
      <Notice icon={EyeSlashIcon} message={t("live.notices.viewOnly")}>
        {permission === "blocked" ? settingsButton : shareButton}
      </Notice>
    );
  }
  if (!isSharing) {
    return (
      <Notice icon={PauseCircleIcon} message={t("live.notices.paused")}>
        {shareButton}
      </Notice>
    );
  }
  if (permission === "approximate") {
    return (
      <Notice message={t("live.notices.approximate")}>{settingsButton}</Notice>
    );
  }
  if (hunt.state === "scheduled") {
    return <Notice icon={ClockIcon} message={t("live.notices.waiting")} />;
  }
  return (
    !hasRecentFix && (
      <Notice icon={GpsSlashIcon} message={t("live.notices.searching")} />
    )
  );
}
