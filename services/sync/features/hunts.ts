import type { FeatureSync } from "@/services/sync/types";

import * as huntDayHandlers from "./hunts/huntDayHandlers";
import * as invitationHandlers from "./hunts/invitationHandlers";
import { huntDaysPull } from "./hunts/pulls";

export const huntsSync: FeatureSync = {
  handlers: [
    ...Object.values(huntDayHandlers),
    ...Object.values(invitationHandlers),
  ],
  pulls: [huntDaysPull],
};
