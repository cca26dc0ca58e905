import { getFeatures } from "@/services/database/queries/features";
import {
  canEditTerritory,
  findTerritory,
  getTerritories,
} from "@/services/database/queries/territories";
import { getShares } from "@/services/database/queries/territoryShares";
import * as features from "@/services/operations/features";
import * as territories from "@/services/operations/territories";
import * as sharing from "@/services/operations/territorySharing";
import type { Session } from "@/services/session";
import {
  getFeatureBatchKey,
  getFeatureKey,
  getShareKey,
  getTerritoryKey,
} from "@/services/sync/features/territories/keys";
import { getShareFact } from "@/test/services/simulation/facts";
import { POINT } from "@/test/support/mapFiles";

import {
  type Action,
  createRowAction,
  describeDeletion,
  describeWrite,
} from "./action";

function buildPoint(name: string) {
  return { type: "poi" as const, name, geometry: POINT };
}

function getOwnTerritories({ database }: Session) {
  return getTerritories(database).filter(({ role }) => role === "owner");
}

function getEditableTerritories({ database }: Session) {
  return getTerritories(database).filter(canEditTerritory);
}

function getEditableFeatures(session: Session) {
  return getEditableTerritories(session).flatMap(({ id }) =>
    getFeatures(session.database, id),
  );
}

function getGrantedShares(session: Session) {
  return getOwnTerritories(session).flatMap(({ id }) =>
    getShares(session.database, id),
  );
}

export const createTerritory: Action = ({ session, createFact }) => {
  const name = createFact("territory");
  const territoryId = territories.createTerritory(session, name);
  return describeWrite(getTerritoryKey(territoryId), name);
};

export const renameTerritory = createRowAction(
  getOwnTerritories,
  (territory, { session, changeFact }) => {
    const name = changeFact(territory.name);
    territories.renameTerritory(session, territory.id, name);
    return describeWrite(getTerritoryKey(territory.id), name);
  },
);

export const deleteTerritory = createRowAction(
  getOwnTerritories,
  (territory, { session }) => {
    territories.removeTerritory(session, territory);
    return describeDeletion(getTerritoryKey(territory.id), territory.name);
  },
);

export const shareTerritory = createRowAction(
  getOwnTerritories,
  (territory, { session, otherUser }) => {
    const share = {
      territoryId: territory.id,
      recipientId: otherUser.id,
      user: otherUser,
      groupName: null,
      role: "editor" as const,
      isActive: true,
    };
    sharing.changeShareRole(session, share, share.role);
    return describeWrite(
      getShareKey(share),
      getShareFact(share),
      territory.name,
    );
  },
);

export const revokeShare = createRowAction(
  getGrantedShares,
  (share, { session }) => {
    sharing.revokeShare(session, share);
    return describeDeletion(getShareKey(share), getShareFact(share));
  },
);

export const createFeature = createRowAction(
  getEditableTerritories,
  (territory, { session, createFact }) => {
    const name = createFact("feature");
    const id = features.createFeature(session, territory.id, buildPoint(name));
    return describeWrite(getFeatureKey(id), name, territory.name);
  },
);

export const importFeature = createRowAction(
  getEditableTerritories,
  (territory, { session, createFact }) => {
    const name = createFact("importedFeature");
    features.saveFeatures(session, territory.id, [buildPoint(name)]);
    const { id } = getEditableFeatures(session).find(
      (row) => row.name === name,
    );
    return describeWrite(getFeatureBatchKey(id), name, territory.name);
  },
);

export const updateFeature = createRowAction(
  getEditableFeatures,
  (feature, { session, changeFact }) => {
    const name = changeFact(feature.name);
    const territory = findTerritory(session.database, feature.territoryId);
    features.updateFeature(session, feature, { name });
    return describeWrite(getFeatureKey(feature.id), name, territory.name);
  },
);

export const deleteFeature = createRowAction(
  getEditableFeatures,
  (feature, { session }) => {
    features.deleteFeature(session, feature);
    return describeDeletion(getFeatureKey(feature.id), feature.name);
  },
);
