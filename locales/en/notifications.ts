import type { notifications as french } from "@/locales/fr/notifications";

export const notifications: typeof french = {
  open_zero: "Notifications",
  open_one: "Notifications, {{count}} unread",
  open_other: "Notifications, {{count}} unread",
};
