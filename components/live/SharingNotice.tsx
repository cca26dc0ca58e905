import type { Icon } from "phosphor-react-native";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { GpsSlashIcon } from "phosphor-react-native/src/icons/GpsSlash";
import { PauseCircleIcon } from "phosphor-react-native/src/icons/PauseCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Notice } from "@/components/common/Notice";
import { Touchable } from "@/components/common/Touchable";
import { useNotificationPermission } from "@/hooks/alerts/useNotificationPermission";
import {
  isLocated,
  useLiveParticipants,
} from "@/hooks/live/useLiveParticipants";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useSession } from "@/hooks/useSession";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { isLocationPermitted } from "@/services/device/interfaces/positionProvider";

interface ActionNoticeProps {
  icon?: Icon;
  message: string;
  action: { label: string; onPress: () => void };
}

/** The whole notice is the button, so that it covers less of the map. */
function ActionNotice({ icon, message, action }: ActionNoticeProps): ReactNode {
  return (
    <Touchable
      aria-label={`${message} ${action.label}`}
      onPress={action.onPress}
    >
      <Notice icon={icon} message={message}>
        <AppText variant="secondaryStrong" style={styles.actionLabel}>
          {action.label}
        </AppText>
      </Notice>
    </Touchable>
  );
}

/** The first reason, if any, why the others do not see this phone's exact position, or cannot alert it. */
export function SharingNotice({ hunt }: { hunt: LiveHunt }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { permission, isSharing, requestSharing } = usePositionSharing(hunt);
  const notifications = useNotificationPermission();
  const hasRecentFix = useLiveParticipants(hunt.id).some(
    (participant) => participant.user.id === userId && isLocated(participant),
  );
  const shareAction = {
    label: t("live.participants.sharing"),
    onPress: requestSharing,
  };
  const settingsAction = {
    label: t("common.actions.openSettings"),
    onPress: () => void Linking.openSettings(),
  };

  if (permission === null) {
    return null;
  }
  if (!isLocationPermitted(permission)) {
    return (
      <ActionNotice
        icon={EyeSlashIcon}
        message={`${t("live.notices.viewOnly")} ${t("alerts.reception.notSharing")}`}
        action={permission === "blocked" ? settingsAction : shareAction}
      />
    );
  }
  if (!isSharing) {
    return (
      <ActionNotice
        icon={PauseCircleIcon}
        message={`${t("live.notices.notSharing")} ${t("alerts.reception.notSharing")}`}
        action={shareAction}
      />
    );
  }
  if (
    notifications.permission !== null &&
    notifications.permission !== "granted"
  ) {
    return (
      <ActionNotice
        icon={BellSlashIcon}
        message={t("alerts.reception.notPermitted")}
        action={
          notifications.permission === "blocked"
            ? settingsAction
            : {
                label: t("alerts.reception.permit"),
                onPress: notifications.requestPermission,
              }
        }
      />
    );
  }
  if (permission === "approximate") {
    return (
      <ActionNotice
        message={t("live.notices.approximate")}
        action={settingsAction}
      />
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

const styles = StyleSheet.create({
  actionLabel: {
    marginTop: -8,
    marginLeft: 32,
    textDecorationLine: "underline",
  },
});
