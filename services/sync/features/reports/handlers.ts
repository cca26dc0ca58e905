import {
  postReport,
  putReport,
  putSearchOutcome,
  requestReportDeletion,
} from "@/services/api/reports";
import type { ApiSchemas } from "@/services/api/types";
import {
  storeReports,
  updateReportRow,
} from "@/services/database/queries/animalReports";
import { deleteUnconfirmedEntry } from "@/services/database/queries/chatEntries";
import { resetStoredRevision } from "@/services/database/queries/historyCursors";
import type { Session } from "@/services/session";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import type { OutboxHandler } from "@/services/sync/types";

type Report = ApiSchemas["AnimalReport"];
export type ReportIds = Pick<Report, "id" | "huntDayId">;

function storeReport({ database }: Session, report: Report): void {
  storeReports(database, [report]);
}

/** The history cursor is past the server's version of the report, so no pull would fetch it again. */
function refetchHistory(
  { database, pulls }: Session,
  { huntDayId }: ReportIds,
): void {
  resetStoredRevision(database, huntDayId);
  void pulls.runPull(createHistoryPull(huntDayId));
}

export const reportAnimalHandler: OutboxHandler<
  ApiSchemas["AnimalReportCreation"],
  Report
> = {
  kind: "reportAnimal",
  queue: "live",
  labelKey: "live.outbox.reportAnimal",
  sendPayload: ({ api }, report) => postReport(api, report),
  storeResult: storeReport,
  revertWrite: ({ database }, { id }) => deleteUnconfirmedEntry(database, id),
};

export const correctReportHandler: OutboxHandler<
  ReportIds & { correction: ApiSchemas["AnimalReportCorrection"] },
  Report
> = {
  kind: "correctReport",
  queue: "live",
  labelKey: "summary.outbox.correctReport",
  sendPayload: ({ api }, { id, correction }) => putReport(api, id, correction),
  storeResult: storeReport,
  revertWrite: refetchHistory,
};

export const setSearchOutcomeHandler: OutboxHandler<
  ReportIds & { update: ApiSchemas["SearchOutcomeUpdate"] },
  Report
> = {
  kind: "setSearchOutcome",
  queue: "live",
  labelKey: "summary.outbox.setSearchOutcome",
  sendPayload: ({ api }, { id, update }) => putSearchOutcome(api, id, update),
  storeResult: storeReport,
  revertWrite: refetchHistory,
};

export const deleteReportHandler: OutboxHandler<ReportIds, Report> = {
  kind: "deleteReport",
  queue: "live",
  labelKey: "summary.outbox.deleteReport",
  sendPayload: ({ api }, { id }) => requestReportDeletion(api, id),
  storeResult: storeReport,
  revertWrite: ({ database }, { id }) =>
    updateReportRow(database, id, { isDeleted: false }),
};
