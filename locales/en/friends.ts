import type { friends as french } from "@/locales/fr/friends";

export const friends: typeof french = {
  title: "Friends",
  findHunters: "Find hunters",
  unsent: "Waiting to send",
  sections: {
    incoming: "Requests received",
    outgoing: "My requests",
    accepted: "My friends",
  },
  states: {
    incoming: "wants to be friends",
    outgoing: "requested",
    accepted: "friend",
  },
  empty: {
    title: "No friends yet",
    message: "Find your hunting partners to follow their posts.",
  },
  request: {
    send: "Add friend",
    sendLabel: "Add {{name}} as a friend",
    cancel: "Cancel my request",
    cancelLabel: "Cancel my request to {{name}}",
  },
  remove: {
    action: "Remove from friends",
    title: "Remove {{name}} from your friends?",
    message: "You will no longer see each other’s friends-only posts.",
    confirm: "Remove",
  },
  block: {
    action: "Block this hunter",
    title: "Block {{name}}?",
    message:
      "You will not be able to be friends or see each other’s posts. This hunter will not be notified. For safety, you stay visible to each other during a live hunt.",
    confirm: "Block",
  },
  blocked: {
    title: "Blocked hunters",
    safety:
      "During a live hunt, a blocked hunter stays on the map, and sees you too.",
    unblock: "Unblock",
    unblockLabel: "Unblock {{name}}",
    page: {
      title: "Hunter blocked",
      message:
        "Their posts are hidden, and their requests no longer reach you.",
    },
    empty: {
      title: "No blocked hunters",
      message: "To block a hunter, open the menu on their page.",
    },
  },
  hunters: {
    title: "Hunters",
    allCountries: "All",
    truncated: "Type more of the name to see other hunters.",
    partial:
      "Search is unavailable: only the hunters already on this phone are shown.",
  },
  page: {
    posts: "Posts",
    menu: "Hunter options",
    editProfile: "Edit my profile",
    flag: "Report this hunter",
    noPosts: {
      title: "No posts",
      own: "Your posts will appear here.",
      friend: "Their next posts will appear here.",
      other: "Become friends to see their friends-only posts too.",
    },
  },
  outbox: {
    sendRequest: "Friend request",
    acceptRequest: "Friend request accepted",
    removeFriendship: "Removal of a friend or request",
    block: "Blocking a hunter",
    unblock: "Unblocking a hunter",
  },
  errors: {
    friend_request_not_found: "This friend request was cancelled.",
    too_many_friends:
      "One of you has reached the limit of 1,000 friends and requests.",
  },
};
