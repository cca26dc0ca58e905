import type { ReactNode } from "react";

import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { HuntSummary } from "@/components/summary/HuntSummary";
import { useRouteReportableHunt } from "@/hooks/summary/useRouteReportableHunt";

export default function HuntSummaryScreen(): ReactNode {
  const { huntDay, loadState } = useRouteReportableHunt();
  return huntDay ? (
    <HuntSummary huntDay={huntDay} />
  ) : (
    <HuntDayFallback loadState={loadState} />
  );
}
