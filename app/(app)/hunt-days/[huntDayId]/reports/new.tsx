import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { ReportForm } from "@/components/summary/form/ReportForm";
import { useRouteReportableHunt } from "@/hooks/summary/useRouteReportableHunt";
import { useSession } from "@/hooks/useSession";
import { EMPTY_DETAILED_REPORT } from "@/lib/validation/reports";
import { addReport } from "@/services/operations/reports";

export default function NewReportScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { huntDay, loadState } = useRouteReportableHunt();
  if (!huntDay) {
    return <HuntDayFallback loadState={loadState} />;
  }

  return (
    <ReportForm
      title={t("summary.add")}
      huntDay={huntDay}
      draftKey={`newReport:${huntDay.id}`}
      defaultValues={{
        ...EMPTY_DETAILED_REPORT,
        hunter: { hunterId: session.userId, guestName: null },
      }}
      onSave={(values) => addReport(session, huntDay.id, values)}
    />
  );
}
