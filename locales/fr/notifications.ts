export const notifications = {
  open_zero: "Notifications",
  open_one: "Notifications, {{count}} non lue",
  open_other: "Notifications, {{count}} non lues",
};
