import type { FeatureSync } from "@/services/sync/types";

import * as handlers from "./rosters/handlers";
import { startRosterPrefetch } from "./rosters/prefetch";

export const rostersSync: FeatureSync = {
  handlers: Object.values(handlers),
  pulls: [],
  startService: startRosterPrefetch,
};
