import type { FeatureSync } from "@/services/sync/types";

import { reportAnimalHandler, sendMessageHandler } from "./live/entryHandlers";

export const liveSync: FeatureSync = {
  handlers: [sendMessageHandler, reportAnimalHandler],
  pulls: [],
  startService: ({ live }) => live.startService(),
};
