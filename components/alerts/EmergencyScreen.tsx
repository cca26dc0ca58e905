import { useKeepAwake } from "expo-keep-awake";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { CardStack } from "@/components/common/CardStack";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useEmergencyFix } from "@/hooks/alerts/useEmergencyFix";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { findOwnOpenAlert } from "@/services/database/queries/emergencyAlerts";
import { findHuntDay } from "@/services/database/queries/huntDays";
import {
  raiseAlert,
  updateOwnAlertPositions,
} from "@/services/operations/alerts";

import { EmergencyCallButton } from "./EmergencyCallButton";
import { HoldToAlertButton } from "./HoldToAlertButton";
import { NationalNumbers } from "./NationalNumbers";
import { OwnAlertCard } from "./OwnAlertCard";
import { OwnPositionCard } from "./OwnPositionCard";
import { ResolutionNotice } from "./ResolutionNotice";

/** It waits for no request, position or permission. */
export function EmergencyScreen({
  huntDayId,
}: {
  huntDayId: string;
}): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const session = useSession();
  const runOperation = useOperationRunner();
  const huntDay = useDatabaseQuery(findHuntDay, huntDayId);
  const alert = useDatabaseQuery(findOwnOpenAlert, huntDayId);
  const { isPermitted } = useLocationPermission();
  const { fix, isReliable } = useEmergencyFix(huntDayId);

  useEffect(() => {
    if (fix) {
      updateOwnAlertPositions(session, fix);
    }
  }, [session, fix]);

  useEffect(() => {
    if (isPermitted) {
      session.live.applyActiveHunts();
    }
  }, [session, isPermitted]);

  function sendAlert(): void {
    runOperation(() => raiseAlert(session, huntDayId, fix));
    session.adapters.haptics.playLightImpact();
  }

  return (
    <Screen>
      <ScreenHeader title={t("alerts.sos.title")} hasOfflineBanner={false} />
      {/* The key scrolls a new alert's status into view. */}
      <CardStack key={alert?.id}>
        {alert ? <OwnAlertCard alert={alert} /> : <ResolutionNotice />}
        <OwnPositionCard fix={fix} isReliable={isReliable} />
        {huntDay && <NationalNumbers timeZone={huntDay.timeZone} fix={fix} />}
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message={t("alerts.calls.coverage")}
        />
      </CardStack>
      <PinnedFooter>
        {!huntDay && !alert && (
          <Notice message={t("alerts.sos.huntUnavailable")} />
        )}
        {huntDay && !alert && (
          <>
            <AppText variant="secondary" color="textSecondary" isCentered>
              {t("alerts.sos.explanation")}
            </AppText>
            <HoldToAlertButton onAlert={sendAlert} />
          </>
        )}
        <EmergencyCallButton variant="destructive" />
      </PinnedFooter>
    </Screen>
  );
}
