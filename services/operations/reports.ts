import type { Coordinate } from "@/lib/geometry/types";
import { formatAnimalCount, parseSpeciesChoice } from "@/lib/species";
import {
  canBeHarvested,
  detailedReportFormSchema,
  type DetailedReportFormValues,
  EMPTY_DETAILED_REPORT,
  parseWeightKg,
  type ReportFormValues,
} from "@/lib/validation/reports";
import { CodedError } from "@/services/api/errors";
import type { ApiSchemas } from "@/services/api/types";
import {
  getReportKey,
  insertReport,
  updateReportRow,
} from "@/services/database/queries/animalReports";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import {
  getEntityItems,
  type UnsentItem,
} from "@/services/database/queries/outboxItems";
import type { AnimalReport } from "@/services/database/schema/live";
import type { Session } from "@/services/session";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import {
  correctReportHandler,
  deleteReportHandler,
  reportAnimalHandler,
  type ReportIds,
  setSearchOutcomeHandler,
} from "@/services/sync/features/reports/handlers";
import { enqueueWrite, type OutboxWrite } from "@/services/sync/outbox";

import { parseInput } from "./parseInput";

type ReportDetails = Required<
  Omit<ApiSchemas["AnimalReportCorrection"], "writeId">
>;

function parseReportDetails(values: DetailedReportFormValues): ReportDetails {
  const {
    kind,
    species,
    count,
    note,
    hunter,
    position,
    sex,
    weight,
    tagNumber,
  } = parseInput(detailedReportFormSchema, values);
  if (position === null) {
    throw new CodedError("invalid_input", "position must not be null");
  }
  return {
    kind,
    ...parseSpeciesChoice(species),
    count,
    ...position,
    ...hunter,
    note: note || null,
    sex: sex === "unknown" ? null : sex,
    weightKg: canBeHarvested(kind) ? parseWeightKg(weight) : null,
    tagNumber: canBeHarvested(kind) ? tagNumber || null : null,
  };
}

function createReportWrite<Payload extends ReportIds>(
  payload: Payload,
  summary: string,
): OutboxWrite<Payload> {
  return {
    entityKey: getReportKey(payload.id),
    parentKeys: [getHuntDayKey(payload.huntDayId)],
    payload,
    shouldKeepOrder: true,
    summary,
  };
}

function enqueueCreation(
  session: Session,
  report: ApiSchemas["AnimalReportCreation"],
): void {
  enqueueWrite(session, reportAnimalHandler, {
    ...createReportWrite(report, formatAnimalCount(report)),
    isCreation: true,
  });
}

function findRefusedCreation(
  { database }: Session,
  reportId: string,
): UnsentItem | undefined {
  return getEntityItems(database, getReportKey(reportId)).find(
    ({ isCreation, status, errorCode }) =>
      isCreation && status === "failed" && errorCode !== "network_error",
  );
}

export function addReport(
  session: Session,
  huntDayId: string,
  values: DetailedReportFormValues,
): void {
  const { database, adapters, clock, userId } = session;
  const report = {
    ...parseReportDetails(values),
    id: adapters.idGenerator.createId(),
    huntDayId,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    insertReport(database, { ...report, userId });
    enqueueCreation(session, report);
  });
}

/** The short report of live mode, whose hunter is the signed-in user. */
export function reportAnimal(
  session: Session,
  huntDayId: string,
  values: ReportFormValues,
  position: Coordinate,
): void {
  addReport(session, huntDayId, {
    ...EMPTY_DETAILED_REPORT,
    ...values,
    hunter: { hunterId: session.userId, guestName: null },
    position,
  });
}

export function correctReport(
  session: Session,
  report: AnimalReport,
  values: DetailedReportFormValues,
): void {
  const { database, adapters } = session;
  const { id, huntDayId, createdAt } = report;
  const details = parseReportDetails(values);
  const correction = { ...details, writeId: adapters.idGenerator.createId() };

  database.runTransaction(() => {
    updateReportRow(database, id, {
      ...details,
      searchOutcome: details.kind === "wounded" ? report.searchOutcome : null,
    });
    if (findRefusedCreation(session, id)) {
      // The correction would otherwise wait behind the refused values.
      enqueueCreation(session, { ...details, id, huntDayId, createdAt });
    }
    enqueueWrite(
      session,
      correctReportHandler,
      createReportWrite(
        { id, huntDayId, correction },
        formatAnimalCount(details),
      ),
    );
  });
}

/** A null `searchOutcome` reopens the search. */
export function setSearchOutcome(
  session: Session,
  report: AnimalReport,
  searchOutcome: AnimalReport["searchOutcome"],
): void {
  const { database, adapters } = session;
  const { id, huntDayId } = report;
  const update = { searchOutcome, writeId: adapters.idGenerator.createId() };

  database.runTransaction(() => {
    updateReportRow(database, id, { searchOutcome });
    enqueueWrite(
      session,
      setSearchOutcomeHandler,
      createReportWrite({ id, huntDayId, update }, formatAnimalCount(report)),
    );
  });
}

export function deleteReport(session: Session, report: AnimalReport): void {
  const { database } = session;
  const { id, huntDayId } = report;
  const refusedCreation = findRefusedCreation(session, id);
  if (refusedCreation) {
    discardOutboxItem(session, refusedCreation.id);
    return;
  }

  database.runTransaction(() => {
    updateReportRow(database, id, { isDeleted: true });
    enqueueWrite(
      session,
      deleteReportHandler,
      createReportWrite({ id, huntDayId }, formatAnimalCount(report)),
    );
  });
}
