import type { moderation as french } from "@/locales/fr/moderation";

export const moderation: typeof french = {
  title: "Moderation",
  emptyTitle: "Nothing to review",
  reasons: {
    harassment: "Insults or harassment",
    shocking: "Shocking content",
    illegal: "Illegal or dangerous practice",
    spam: "Advertising or scam",
    other: "Another reason",
  },
  flag: {
    titles: {
      post: "Report post",
      comment: "Report comment",
      user: "Report this hunter",
    },
    message:
      "A moderator will review your report. Your name will not be disclosed.",
    reasonRequired: "Choose a reason.",
    note: "Details (optional)",
    submit: "Send report",
    saved: "Report saved. Thank you.",
  },
  flags: {
    title: "Reports",
    count_one: "{{count}} report",
    count_other: "{{count}} reports",
    hidden: "Hidden",
    note: "“{{note}}”",
    restore: "Restore",
    dismiss: "Dismiss",
    empty: "Reported posts, comments and hunters will appear here.",
  },
  subjects: {
    post: {
      name: "Reported post",
      uphold: "Remove",
      upholdTitle: "Remove this post?",
      upholdMessage: "It will be deleted for good, with its comments.",
    },
    comment: {
      name: "Reported comment",
      uphold: "Remove",
      upholdTitle: "Remove this comment?",
      upholdMessage: "It will be deleted for good.",
    },
    user: {
      name: "Reported hunter",
      uphold: "Suspend",
      upholdTitle: "Suspend this hunter?",
      upholdMessage:
        "Their profile photo will be removed, and they will be unable to post or comment for 30 days. Their hunts and maps will stay available.",
    },
  },
  observations: {
    title: "Observations",
    filters: { submitted: "New", received: "Received", closed: "Closed" },
    receive: "Mark received",
    close: "Close",
    reopen: "Reopen",
    empty: "No Sentinel observation has this status.",
  },
  outbox: { createFlag: "Report to the moderators" },
  errors: {
    own_content_flagged: "You cannot report your own content.",
    not_moderator: "Only moderators can do this.",
    posting_suspended:
      "After a report, the moderators have suspended your posts and comments for 30 days.",
    observation_not_found: "This observation no longer exists.",
  },
};
