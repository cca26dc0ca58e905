import type { groups as french } from "@/locales/fr/groups";

export const groups: typeof french = {
  search: "Search for a group",
  create: "Create a group",
  ownGroups: "My groups",
  discover: "Discover",
  truncated: "Narrow your search to see other groups.",
  results: "Results",
  memberCount_one: "{{count}} member",
  memberCount_other: "{{count}} members",
  requestCount_one: "{{count}} request",
  requestCount_other: "{{count}} requests",
  details: {
    admin: "admin",
    open: "open to all",
    approval: "by request",
    requested: "awaiting approval",
  },
  roles: { admin: "Admin", member: "Member" },
  tabs: { wall: "Wall", members: "Members", hunts: "Hunts" },
  menu: "Group options",
  join: {
    open: "Join",
    openLabel: "Join {{name}}",
    approval: "Request to join",
    approvalLabel: "Request to join {{name}}",
    cancel: "Cancel my request",
    joined: "You joined {{name}}.",
    requested: "Request saved for {{name}}.",
  },
  empty: {
    ownGroups: {
      title: "No groups yet",
      message: "Join your hunting club, or create its group.",
    },
    discovery: {
      title: "No other groups",
      message: "New groups will appear here.",
    },
    search: {
      title: "No group found",
      message: "Check the name, or create this group with the + button.",
    },
    wall: {
      title: "The group’s wall is quiet",
      message: "Write the first post: only members will see it.",
    },
  },
  restricted: {
    nonMember: {
      title: "Members only",
      message: "Join the group to see its wall, members and hunts.",
    },
    requested: {
      title: "Awaiting approval",
      message:
        "You will see the wall, members and hunts once an admin accepts your request.",
    },
  },
  form: {
    createTitle: "New group",
    editTitle: "Edit group",
    name: "Group name",
    description: "Description (optional)",
    descriptionPlaceholder: "Where and how do you hunt?",
    access: "Who can join the group?",
    approval: {
      title: "By request",
      description: "An admin approves each new member.",
    },
    open: {
      title: "Open to all",
      description: "Anyone can join. No territory can be shared with it.",
    },
    visibility:
      "Everyone sees the name and description. The wall, members and hunts are for members only.",
    submit: "Create group",
  },
  opening: {
    title: "Open the group to all?",
    message_zero:
      "Anyone will be able to join it and read its wall. Pending requests will be accepted, and any territory share will be removed.",
    message_one:
      "The group will lose access to {{count}} shared territory. Anyone will be able to join it and read its wall, and pending requests will be accepted.",
    message_other:
      "The group will lose access to {{count}} shared territories. Anyone will be able to join it and read its wall, and pending requests will be accepted.",
    confirm: "Open",
  },
  leave: {
    action: "Leave group",
    title: "Leave the group?",
    message:
      "You will no longer see its wall, its hunts or the territories shared with it.",
    confirm: "Leave",
    cancel: "Stay",
  },
  handover: {
    title: "Appoint an admin first",
    message:
      "You are this group’s only admin. Give the role to a member before you leave.",
    confirm: "See members",
  },
  delete: {
    action: "Delete group",
    title: "Delete the group?",
    message:
      "Its wall and territory shares will disappear for all its members. Hunt days are kept.",
  },
  members: {
    requests: "Requests to join",
    showRequests_one: "{{count}} request to join",
    showRequests_other: "{{count}} requests to join",
    you: "you",
    manage: "Manage {{name}}",
    promote: "Make admin",
    promoteDescription: "Can manage the group, its members and its wall.",
    demote: {
      action: "Remove admin role",
      title: "Remove the admin role?",
      message: "{{name}} will stay a member, but cannot manage the group.",
    },
    remove: {
      action: "Remove from group",
      title: "Remove {{name}}?",
      message:
        "This hunter will no longer see the group’s wall, hunts or territories.",
      confirm: "Remove",
    },
  },
  picker: {
    title: "Choose a group",
    approvalOnly:
      "Only groups that require approval are listed: anyone can join an open group.",
    empty: {
      title: "No group to choose",
      message: "Create or join a group in the Groups tab.",
    },
  },
  outbox: {
    create: "New group",
    update: "Group edit",
    delete: "Group deletion",
    join: "Joining a group",
    leave: "Leaving a group",
    approveMember: "Member approval",
    setMemberRole: "Role change in a group",
    removeMember: "Removal of a member or request",
  },
  errors: {
    group_not_found: "This group no longer exists.",
    group_member_not_found:
      "This hunter left the group or cancelled their request.",
    not_group_member: "You are no longer a member of this group.",
    not_group_admin: "You are no longer an admin of this group.",
    last_group_admin: "A group must keep an admin. Appoint another one first.",
    too_many_groups: "You cannot be in more than 100 groups. Leave one first.",
    group_full: "This group has reached its limit of 2,000 members.",
  },
};
