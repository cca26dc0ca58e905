import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { canViewHuntDetails } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";

export function HuntDayNotes({ huntDay }: { huntDay: HuntDayView }): ReactNode {
  const { t } = useTranslation();
  if (!canViewHuntDetails(huntDay)) {
    return (
      <Notice
        tone="neutral"
        icon={LockSimpleIcon}
        message={t("hunts.detail.private")}
      />
    );
  }
  return huntDay.notes ? (
    <Card>
      <AppText role="heading" variant="header">
        {t("hunts.detail.notes")}
      </AppText>
      <AppText selectable>{huntDay.notes}</AppText>
    </Card>
  ) : null;
}
