import type { FeatureSync } from "@/services/sync/types";

import * as handlers from "./groups/handlers";
import { groupsPull } from "./groups/pulls";

export { groupsPull };

export const groupsSync: FeatureSync = {
  handlers: Object.values(handlers),
  pulls: [groupsPull],
};
