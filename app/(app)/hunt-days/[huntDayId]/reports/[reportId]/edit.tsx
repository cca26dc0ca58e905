import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { ReportForm } from "@/components/summary/form/ReportForm";
import { useRouteReport } from "@/hooks/summary/useRouteReport";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { convertReportToFormValues } from "@/lib/validation/reports";
import { correctReport } from "@/services/operations/reports";

export default function EditReportScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const locale = useLocale();
  const { huntReport, loadState } = useRouteReport();
  if (!huntReport?.canEdit) {
    return <HuntDayFallback loadState={loadState} />;
  }

  const { huntDay, report } = huntReport;
  return (
    <ReportForm
      title={t("summary.form.correctTitle")}
      huntDay={huntDay}
      draftKey={`editReport:${report.id}`}
      defaultValues={convertReportToFormValues(report, locale)}
      onSave={(values) => correctReport(session, report, values)}
    />
  );
}
