import type { FeatureSync } from "@/services/sync/types";

import * as handlers from "./reports/handlers";
import { logbookPull, watchOutdatedOutings } from "./reports/logbookPull";

export const reportsSync: FeatureSync = {
  handlers: Object.values(handlers),
  pulls: [logbookPull],
  startService: watchOutdatedOutings,
};
