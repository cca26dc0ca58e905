import {
  patchHuntDay,
  postHuntCancellation,
  postHuntDay,
  postHuntEnd,
  postHuntStart,
} from "@/services/api/huntDays";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteHuntDay,
  updateHuntDayRow,
} from "@/services/database/queries/huntDays";
import type { Session } from "@/services/session";
import type { OutboxHandler } from "@/services/sync/types";

import { huntDaysPull } from "./pulls";
import { storeHuntDays } from "./storage";

type HuntDayHandler<Payload> = OutboxHandler<Payload, ApiSchemas["HuntDay"]>;

function storeConfirmedHuntDay(
  { database }: Session,
  huntDay: ApiSchemas["HuntDay"],
): void {
  storeHuntDays(database, [huntDay]);
}

export const createHuntDayHandler: HuntDayHandler<
  ApiSchemas["HuntDayCreation"]
> = {
  kind: "createHuntDay",
  queue: "default",
  labelKey: "hunts.outbox.createHuntDay",
  sendPayload: ({ api }, huntDay) => postHuntDay(api, huntDay),
  storeResult: storeConfirmedHuntDay,
  // The server skips the invitees who no longer exist.
  onConfirmed: ({ pulls }) => void pulls.runPull(huntDaysPull),
  revertWrite: ({ database }, { id }) => deleteHuntDay(database, id),
};

export const updateHuntDayHandler: HuntDayHandler<{
  huntDayId: string;
  changes: ApiSchemas["HuntDayUpdate"];
}> = {
  kind: "updateHuntDay",
  queue: "default",
  labelKey: "hunts.outbox.updateHuntDay",
  sendPayload: ({ api }, { huntDayId, changes }) =>
    patchHuntDay(api, huntDayId, changes),
  storeResult: storeConfirmedHuntDay,
};

export const cancelHuntDayHandler: HuntDayHandler<{ huntDayId: string }> = {
  kind: "cancelHuntDay",
  queue: "default",
  labelKey: "hunts.outbox.cancelHuntDay",
  sendPayload: ({ api }, { huntDayId }) => postHuntCancellation(api, huntDayId),
  storeResult: storeConfirmedHuntDay,
  revertWrite: ({ database }, { huntDayId }) =>
    updateHuntDayRow(database, huntDayId, { state: "scheduled" }),
};

export const startLiveHuntHandler: HuntDayHandler<{
  huntDayId: string;
  startedAt: string;
}> = {
  kind: "startLiveHunt",
  queue: "live",
  labelKey: "hunts.outbox.startLiveHunt",
  sendPayload: ({ api }, { huntDayId, startedAt }) =>
    postHuntStart(api, huntDayId, startedAt),
  storeResult: storeConfirmedHuntDay,
  revertWrite: ({ database }, { huntDayId }) =>
    updateHuntDayRow(database, huntDayId, {
      state: "scheduled",
      liveStartedAt: null,
    }),
};

export const endHuntHandler: HuntDayHandler<{
  huntDayId: string;
  endedAt: string;
}> = {
  kind: "endHunt",
  queue: "live",
  labelKey: "hunts.outbox.endHunt",
  sendPayload: ({ api }, { huntDayId, endedAt }) =>
    postHuntEnd(api, huntDayId, endedAt),
  storeResult: storeConfirmedHuntDay,
};
