import {
  patchTerritory,
  postTerritory,
  sendShareDeletion,
  sendTerritoryDeletion,
} from "@/services/api/territories";
import type { ApiSchemas } from "@/services/api/types";
import { deleteTerritoryRows } from "@/services/database/queries/territories";
import type { OutboxHandler } from "@/services/sync/types";

import { territoriesPull } from "./pull";

export const createTerritoryHandler: OutboxHandler<
  ApiSchemas["TerritoryCreation"]
> = {
  kind: "createTerritory",
  queue: "default",
  labelKey: "territories.outbox.createTerritory",
  sendPayload: ({ api }, territory) => postTerritory(api, territory),
  revertWrite: ({ database }, { id }) => deleteTerritoryRows(database, id),
};

export const renameTerritoryHandler: OutboxHandler<{
  territoryId: string;
  name: string;
}> = {
  kind: "renameTerritory",
  queue: "default",
  labelKey: "territories.outbox.renameTerritory",
  sendPayload: ({ api }, { territoryId, name }) =>
    patchTerritory(api, territoryId, { name }),
};

export const deleteTerritoryHandler: OutboxHandler<{ territoryId: string }> = {
  kind: "deleteTerritory",
  queue: "default",
  labelKey: "territories.outbox.deleteTerritory",
  sendPayload: ({ api }, { territoryId }) =>
    sendTerritoryDeletion(api, territoryId),
  // The server has also detached the territory from its hunt days.
  onConfirmed: ({ pulls }) => void pulls.runWatchedPulls(),
};

export const leaveTerritoryHandler: OutboxHandler<{ territoryId: string }> = {
  kind: "leaveTerritory",
  queue: "default",
  labelKey: "territories.outbox.leaveTerritory",
  sendPayload: ({ api, userId }, { territoryId }) =>
    sendShareDeletion(api, territoryId, userId),
  // A group or a hunt may still give access.
  onConfirmed: ({ pulls }) => void pulls.runPull(territoriesPull),
};
