import type { FeatureSync } from "@/services/sync/types";

import { sendMessageHandler } from "./live/handlers";

export const liveSync: FeatureSync = {
  handlers: [sendMessageHandler],
  pulls: [],
  startService: ({ live }) => live.startService(),
};
