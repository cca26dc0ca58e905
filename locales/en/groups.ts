import type { groups as french } from "@/locales/fr/groups";

export const groups: typeof french = {
  memberCount_one: "{{count}} member",
  memberCount_other: "{{count}} members",
  picker: {
    title: "Choose a group",
    approvalOnly:
      "Only groups that require approval are listed: anyone can join an open group.",
    empty: {
      title: "No group to choose",
      message: "Create or join a group in the Groups tab.",
    },
  },
};
