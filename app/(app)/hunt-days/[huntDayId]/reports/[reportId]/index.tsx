import type { ReactNode } from "react";

import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { ReportDetail } from "@/components/summary/ReportDetail";
import { useRouteReport } from "@/hooks/summary/useRouteReport";

export default function ReportScreen(): ReactNode {
  const { huntReport, loadState } = useRouteReport();
  return huntReport ? (
    <ReportDetail {...huntReport} />
  ) : (
    <HuntDayFallback loadState={loadState} />
  );
}
