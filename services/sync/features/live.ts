import type { FeatureSync } from "@/services/sync/types";

import { sendMessageHandler } from "./live/entryHandlers";

export const liveSync: FeatureSync = {
  handlers: [sendMessageHandler],
  pulls: [],
  startService: ({ live }) => live.startService(),
};
