import type { sync as french } from "@/locales/fr/sync";

export const sync: typeof french = {
  title: "Unsent items",
  offline: "Offline",
  offlineForm: "No network: this will be sent as soon as it returns.",
  offlineList: "No network: your items will be sent as soon as it returns.",
  pending: "Pending",
  failed: "Not sent",
  queued: "Saved on this phone. It is sent automatically.",
  pendingCount_one: "{{count}} item waiting",
  pendingCount_other: "{{count}} items waiting",
  failedCount_one: "{{count}} item failed",
  failedCount_other: "{{count}} items failed",
  empty: {
    title: "Everything is sent",
    message:
      "With no network, what you save waits here, then is sent automatically.",
  },
  discard: {
    action: "Discard",
    title: "Discard this item?",
    creationMessage:
      "It will be erased from this phone, with the items that depend on it.",
    changeMessage:
      "This change will be lost. The previous version will return with the network.",
  },
};
