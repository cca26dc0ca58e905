import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { useUnsentLabel } from "@/hooks/rosters/useUnsentLabel";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import {
  type BriefingView,
  getReadStatus,
} from "@/services/database/queries/briefings";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { acknowledgeBriefing } from "@/services/operations/rosters";

export function AcknowledgementFooter({
  briefing,
}: {
  briefing: BriefingView;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const runOperation = useOperationRunner();
  const unsentLabel = useUnsentLabel(
    rosterTables.acknowledgements.getEntityKey({
      huntDayId: briefing.huntDayId,
      userId,
    }),
  );
  const readStatus = getReadStatus(briefing, userId);

  return (
    <PinnedFooter>
      {readStatus === "outdated" && (
        <Notice message={t("rosters.briefing.changed")} />
      )}
      {readStatus === "read" ? (
        <Notice
          tone={unsentLabel ? "accent" : "primary"}
          icon={CheckIcon}
          message={joinDetails(t("rosters.briefing.acknowledged"), unsentLabel)}
        />
      ) : (
        <Button
          label={t("rosters.briefing.acknowledge")}
          icon={CheckIcon}
          onPress={() =>
            runOperation((session) => acknowledgeBriefing(session, briefing))
          }
        />
      )}
    </PinnedFooter>
  );
}
