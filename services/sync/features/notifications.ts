import { i18next } from "@/locales";
import {
  fetchNotifications,
  postReadNotifications,
} from "@/services/api/notifications";
import type { ApiSchemas } from "@/services/api/types";
import {
  getReadNotificationIds,
  replaceNotifications,
  setNotificationsRead,
} from "@/services/database/queries/notifications";
import type { FeatureSync, OutboxHandler, Pull } from "@/services/sync/types";

export const INBOX_ENTITY_KEY = "inbox";

export const markNotificationsReadHandler: OutboxHandler<
  ApiSchemas["ReadNotifications"]
> = {
  kind: "markNotificationsRead",
  queue: "default",
  labelKey: "notifications.outbox.markNotificationsRead",
  sendPayload: ({ api }, body) => postReadNotifications(api, body),
};

/** A newer server may send kinds that this version of the app cannot show. */
function hasKnownKind({ kind }: ApiSchemas["Notification"]): boolean {
  return i18next.exists(`notifications.kinds.${kind}`);
}

export const notificationsPull: Pull<ApiSchemas["Notification"][]> = {
  key: "notifications",
  topic: "inbox",
  fetchData: ({ api }) => fetchNotifications(api),
  storeData({ database }, entries, guard) {
    const protectedReadIds = guard.canOverwrite(INBOX_ENTITY_KEY)
      ? []
      : getReadNotificationIds(database);
    replaceNotifications(database, entries.filter(hasKnownKind));
    setNotificationsRead(database, protectedReadIds);
  },
};

export const notificationsSync: FeatureSync = {
  handlers: [markNotificationsReadHandler],
  pulls: [notificationsPull],
};
