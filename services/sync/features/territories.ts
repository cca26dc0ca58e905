import type { FeatureSync } from "@/services/sync/types";

import {
  saveFeatureBatchHandler,
  saveFeatureHandler,
} from "./territories/featureHandlers";
import { watchGuestAccess } from "./territories/guestAccess";
import { territoriesPull } from "./territories/pull";
import {
  saveLinkHandler,
  saveShareHandler,
} from "./territories/sharingHandlers";
import {
  createTerritoryHandler,
  deleteTerritoryHandler,
  leaveTerritoryHandler,
  renameTerritoryHandler,
} from "./territories/territoryHandlers";

export { getTerritoryKey } from "./territories/keys";
export { territoriesPull };

export const territoriesSync: FeatureSync = {
  handlers: [
    createTerritoryHandler,
    renameTerritoryHandler,
    deleteTerritoryHandler,
    leaveTerritoryHandler,
    saveShareHandler,
    saveLinkHandler,
    saveFeatureHandler,
    saveFeatureBatchHandler,
  ],
  pulls: [territoriesPull],
  startService: watchGuestAccess,
};
