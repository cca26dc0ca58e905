import * as v from "valibot";

import type { Coordinate } from "@/lib/geometry/types";
import { formatAnimalCount } from "@/lib/species";
import {
  messageFormSchema,
  reportFormSchema,
  type ReportFormValues,
} from "@/lib/validation/live";
import { CodedError } from "@/services/api/errors";
import {
  getMessageKey,
  getReportKey,
  insertMessage,
  insertReport,
} from "@/services/database/queries/chatEntries";
import { advanceHistoryCursor } from "@/services/database/queries/historyCursors";
import { getHuntDayKey } from "@/services/database/queries/huntDays";
import {
  insertOpenedHunt,
  updateSharing,
} from "@/services/database/queries/liveHunts";
import type { Session } from "@/services/session";
import {
  reportAnimalHandler,
  sendMessageHandler,
} from "@/services/sync/features/live/entryHandlers";
import { enqueueWrite } from "@/services/sync/outbox";

function parseInput<Values>(
  schema: v.GenericSchema<Values>,
  values: Values,
): Values {
  const result = v.safeParse(schema, values);
  if (!result.success) {
    throw new CodedError(
      "invalid_input",
      `Invalid fields: ${result.issues.map((issue) => v.getDotPath(issue)).join(", ")}`,
    );
  }
  return result.output;
}

/** Does nothing if `huntDayId` is already open. No position is recorded before startSharing. */
export function openLiveMode(
  { database, clock }: Session,
  huntDayId: string,
): void {
  insertOpenedHunt(database, huntDayId, clock.getTimestamp());
}

export function startSharing(session: Session, huntDayId: string): void {
  openLiveMode(session, huntDayId);
  updateSharing(session.database, huntDayId, "on");
}

export function pauseSharing({ database }: Session, huntDayId: string): void {
  updateSharing(database, huntDayId, "off");
}

export function markChatRead(
  { database }: Session,
  huntDayId: string,
  revision: number,
): void {
  advanceHistoryCursor(database, huntDayId, "readRevision", revision);
}

export function sendMessage(
  session: Session,
  huntDayId: string,
  text: string,
): void {
  const { database, adapters, clock, userId } = session;
  const message = {
    ...parseInput(messageFormSchema, { text }),
    id: adapters.idGenerator.createId(),
    huntDayId,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    insertMessage(database, { ...message, authorId: userId, revision: null });
    enqueueWrite(session, sendMessageHandler, {
      entityKey: getMessageKey(message.id),
      parentKeys: [getHuntDayKey(huntDayId)],
      isCreation: true,
      payload: message,
      summary: message.text,
    });
  });
}

export function reportAnimal(
  session: Session,
  huntDayId: string,
  values: ReportFormValues,
  { lat, lon }: Coordinate,
): void {
  const { database, adapters, clock, userId } = session;
  const { note, ...animals } = parseInput(reportFormSchema, values);
  const report = {
    ...animals,
    id: adapters.idGenerator.createId(),
    huntDayId,
    lat,
    lon,
    note: note || null,
    createdAt: clock.getTimestamp(),
  };

  database.runTransaction(() => {
    insertReport(database, { ...report, userId, revision: null });
    enqueueWrite(session, reportAnimalHandler, {
      entityKey: getReportKey(report.id),
      parentKeys: [getHuntDayKey(huntDayId)],
      isCreation: true,
      payload: report,
      summary: formatAnimalCount(report),
    });
  });
}
