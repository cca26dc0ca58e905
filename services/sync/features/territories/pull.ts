import { classifyFailure } from "@/services/api/errors";
import { fetchFeaturePage } from "@/services/api/features";
import { fetchTerritories } from "@/services/api/territories";
import type { ApiClient, ApiSchemas } from "@/services/api/types";
import type { Database } from "@/services/database/database";
import { storeServerFeatures } from "@/services/database/queries/features";
import {
  deleteTerritoryRows,
  findTerritory,
  getTerritories,
  storeTerritory,
  updateTerritory,
} from "@/services/database/queries/territories";
import { storeLink } from "@/services/database/queries/territoryLinks";
import {
  deleteShareRow,
  getShares,
  storeShares,
} from "@/services/database/queries/territoryShares";
import { storeUsers } from "@/services/database/queries/users";
import type { Session } from "@/services/session";
import type { PullGuard } from "@/services/sync/pullGuard";
import type { Pull } from "@/services/sync/types";

import { isUsedByLiveMode } from "./guestAccess";
import {
  getFeatureKey,
  getLinkKey,
  getShareKey,
  getTerritoryKey,
} from "./keys";

type Listing = ApiSchemas["TerritoryListing"];

interface FeatureChanges {
  territoryId: string;
  afterRevision: number;
  revision: number;
  /** In revision order. A feature that changed between two pages occurs twice. */
  features: ApiSchemas["Feature"][];
}

interface PulledTerritory {
  listing: Listing;
  changes: FeatureChanges | null;
}

/** Returns null if access ended after the list was fetched. */
async function fetchFeatureChanges(
  api: ApiClient,
  territoryId: string,
  afterRevision: number,
): Promise<FeatureChanges | null> {
  try {
    let page = await fetchFeaturePage(api, territoryId, afterRevision);
    const features = [...page.features];
    while (page.hasMore) {
      page = await fetchFeaturePage(api, territoryId, page.revision);
      features.push(...page.features);
    }
    return { territoryId, afterRevision, revision: page.revision, features };
  } catch (error) {
    if (classifyFailure(error).code === "territory_not_found") {
      return null;
    }
    throw error;
  }
}

async function fetchTerritoriesWithChanges({
  api,
  database,
}: Session): Promise<PulledTerritory[]> {
  const pulledTerritories: PulledTerritory[] = [];
  for (const listing of await fetchTerritories(api)) {
    const { id, revision } = listing.territory;
    const pulledRevision = findTerritory(database, id)?.pulledRevision ?? 0;
    const changes =
      revision > pulledRevision
        ? await fetchFeatureChanges(api, id, pulledRevision)
        : null;
    pulledTerritories.push({ listing, changes });
  }
  return pulledTerritories;
}

function storeFeatureChanges(
  database: Database,
  changes: FeatureChanges,
  guard: PullGuard,
): void {
  const { territoryId, afterRevision, revision, features } = changes;
  // canDelete also covers an unsent batch, whose replay would win over an edit stamped after the server's version.
  const allowedFeatures = features.filter(({ id }) =>
    guard.canDelete(getFeatureKey(id)),
  );
  storeServerFeatures(database, allowedFeatures);

  // A discard during the request resets the cursor.
  const isCursorUnchanged =
    findTerritory(database, territoryId)?.pulledRevision === afterRevision;
  if (isCursorUnchanged && allowedFeatures.length === features.length) {
    updateTerritory(database, territoryId, { pulledRevision: revision });
  }
}

function storeSharing(
  database: Database,
  { territory, shares, link }: Listing,
  guard: PullGuard,
): void {
  const rows = shares.map(({ territoryId, recipientId, group, role }) => ({
    territoryId,
    recipientId,
    role,
    groupName: group?.name ?? null,
    isActive: group?.requiresApproval ?? true,
  }));
  getShares(database, territory.id)
    .filter(
      ({ recipientId }) =>
        !shares.some((share) => share.recipientId === recipientId),
    )
    .filter((share) => guard.canDelete(getShareKey(share)))
    .forEach((share) => deleteShareRow(database, share));
  storeShares(
    database,
    rows.filter((row) => guard.canOverwrite(getShareKey(row))),
  );

  if (guard.canOverwrite(getLinkKey(territory.id))) {
    storeLink(database, territory.id, link);
  }
}

function storePulledTerritory(
  database: Database,
  { listing, changes }: PulledTerritory,
  guard: PullGuard,
): void {
  const { territory, role, guestHuntStartsAt, guestAccessEndsAt } = listing;
  if (guard.canOverwrite(getTerritoryKey(territory.id))) {
    storeTerritory(database, {
      ...territory,
      role,
      guestHuntStartsAt,
      guestAccessEndsAt,
    });
  }
  const hasUnsentDeletion = !findTerritory(database, territory.id);
  if (hasUnsentDeletion) {
    return;
  }
  storeSharing(database, listing, guard);
  if (changes) {
    storeFeatureChanges(database, changes, guard);
  }
}

function removeUnlistedTerritory(
  session: Session,
  territoryId: string,
  guard: PullGuard,
): void {
  if (!guard.canDelete(getTerritoryKey(territoryId))) {
    return;
  }
  if (isUsedByLiveMode(session, territoryId)) {
    // watchGuestAccess deletes it after the hunt.
    updateTerritory(session.database, territoryId, { role: "guest" });
  } else {
    deleteTerritoryRows(session.database, territoryId);
  }
}

/** Also fetches the features of each territory whose revision has advanced, so that all are available offline. */
export const territoriesPull: Pull<PulledTerritory[]> = {
  key: "territories",
  topic: "territories",
  fetchData: fetchTerritoriesWithChanges,
  storeData(session, pulledTerritories, guard) {
    const { database } = session;
    const listings = pulledTerritories.map(({ listing }) => listing);
    storeUsers(
      database,
      listings.flatMap(({ owner, shares }) => [
        owner,
        ...shares.flatMap(({ user }) => user ?? []),
      ]),
    );
    pulledTerritories.forEach((pulledTerritory) =>
      storePulledTerritory(database, pulledTerritory, guard),
    );

    const listedIds = new Set(listings.map(({ territory }) => territory.id));
    getTerritories(database)
      .filter(({ id }) => !listedIds.has(id))
      .forEach(({ id }) => removeUnlistedTerritory(session, id, guard));
  },
};
