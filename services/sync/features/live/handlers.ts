import { postMessage } from "@/services/api/live";
import type { ApiSchemas } from "@/services/api/types";
import {
  deleteUnconfirmedEntry,
  storeMessages,
} from "@/services/database/queries/chatEntries";
import type { OutboxHandler } from "@/services/sync/types";

export const sendMessageHandler: OutboxHandler<
  ApiSchemas["LiveMessageCreation"],
  ApiSchemas["LiveMessage"]
> = {
  kind: "sendMessage",
  queue: "live",
  labelKey: "live.outbox.sendMessage",
  sendPayload: ({ api }, message) => postMessage(api, message),
  storeResult: ({ database }, message) => storeMessages(database, [message]),
  revertWrite: ({ database }, { id }) => deleteUnconfirmedEntry(database, id),
};
