import type { notifications as french } from "@/locales/fr/notifications";

export const notifications: typeof french = {
  title: "Notifications",
  open_zero: "Notifications",
  open_one: "Notifications, {{count}} unread",
  open_other: "Notifications, {{count}} unread",
  unread: "Unread",
  markAllRead: "Mark all as read",
  deletedActor: "A hunter",
  empty: {
    title: "Nothing new",
    message: "Your invitations, requests and comments will arrive here.",
    action: "Find hunters",
  },
  kinds: {
    hunt_invitation: "invited you to “{{subjectName}}”.",
    hunt_invitation_accepted: "will take part in “{{subjectName}}”.",
    hunt_invitation_declined: "will not take part in “{{subjectName}}”.",
    hunt_invitation_removed: "withdrew your invitation to “{{subjectName}}”.",
    hunt_changed: "changed “{{subjectName}}”.",
    hunt_cancelled: "cancelled “{{subjectName}}”.",
    hunt_started: "started live mode for “{{subjectName}}”.",
    hunt_request: "asked to take part in “{{subjectName}}”.",
    hunt_request_accepted:
      "accepted your request to take part in “{{subjectName}}”.",
    hunt_request_declined:
      "declined your request to take part in “{{subjectName}}”.",
    hunt_stand_assigned: "gave you a stand for “{{subjectName}}”.",
    friend_request: "sent you a friend request.",
    friend_request_accepted: "accepted your friend request.",
    group_request: "asked to join “{{subjectName}}”.",
    group_request_accepted: "accepted your request to join “{{subjectName}}”.",
    territory_shared: "shared the territory “{{subjectName}}” with you.",
    territory_transferred:
      "has left Layon: you now own the territory “{{subjectName}}”.",
    post_commented: "commented on your post.",
  },
  outbox: { markNotificationsRead: "Notifications read" },
};
