import { useLocalSearchParams } from "expo-router";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { type LoadState, usePull } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import { isParticipant } from "@/lib/huntTiming";
import {
  findReport,
  type ReportView,
} from "@/services/database/queries/animalReports";
import {
  findHuntDay,
  type HuntDayView,
} from "@/services/database/queries/huntDays";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";

export interface HuntReport {
  huntDay: HuntDayView;
  report: ReportView;
  canEdit: boolean;
}

/** Returns the report of the route's `reportId` parameter, and keeps it current. */
export function useRouteReport(): {
  huntReport: HuntReport | null;
  loadState: LoadState;
} {
  const { userId } = useSession();
  const { huntDayId, reportId } = useLocalSearchParams<{
    huntDayId: string;
    reportId: string;
  }>();
  const huntDay = useDatabaseQuery(findHuntDay, huntDayId);
  const report = useDatabaseQuery(findReport, reportId);
  const loadState = usePull(createHistoryPull(huntDayId));

  if (!huntDay || !isParticipant(huntDay) || report?.huntDayId !== huntDayId) {
    return { huntReport: null, loadState };
  }
  const canEdit = [
    report.userId,
    report.hunterId,
    huntDay.organiserId,
  ].includes(userId);
  return { huntReport: { huntDay, report, canEdit }, loadState };
}
