import type { accounts as french } from "@/locales/fr/accounts";

export const accounts: typeof french = {
  signIn: {
    tagline: "Your ground and your team, even with no signal.",
    google: "Continue with Google",
    offline: "You need a connection to sign in.",
    acceptance: "By continuing, you accept the",
    rules: "community rules",
    expired:
      "Your sign-in has expired. Sign in again: your unsent items are kept.",
  },
  setup: {
    title: "Let’s get\nacquainted",
    message: "Your partners will see this name on the map during a hunt.",
    submit: "Get started",
  },
  form: {
    choosePhoto: "Choose a profile photo",
    displayName: "Display name",
    country: "Country",
  },
  profile: {
    edit: "Edit profile",
    memberSince: "since {{year}}",
    outingCount_one: "outing",
    outingCount_other: "outings",
    territoryCount_one: "territory",
    territoryCount_other: "territories",
    friendCount_one: "friend",
    friendCount_other: "friends",
    friends: "Friends",
    requestCount_one: "{{count}} request",
    requestCount_other: "{{count}} requests",
    moderation: "Moderation",
    offlineMaps: "Offline maps",
    unsentCount_one: "{{count}} not sent",
    unsentCount_other: "{{count}} not sent",
    language: "Language",
  },
  account: {
    title: "Account and privacy",
    googleAccount: "Google account",
    mail: "Receive emails",
    mailDetail: "Invitations and cancellations",
    blockedHunters: "Blocked hunters",
    privacyTitle: "Who sees what",
    privacyMessage:
      "Other hunters see your name, country and photo, never your email address. Only a hunt’s participants see your live position, and it is erased 30\u00a0days later.",
  },
  export: {
    title: "Your data",
    message:
      "A ZIP file with your profile, posts, territories, hunts, observations and photos.",
    action: "Export my data",
    offline: "You need a connection to export your data.",
  },
  deletion: {
    action: "Delete my account",
    title: "Account deletion",
    submit: "Delete permanently",
    offline: "You need a connection to delete your account.",
    confirmTitle: "Delete your account?",
    confirmMessage: "Deletion is immediate. Nothing can be recovered.",
    done: "Your account has been deleted.",
    consequences: {
      content: {
        title: "Your content is erased",
        message:
          "Profile, posts, comments, photos, messages, reports, positions and observations.",
      },
      hunts: {
        title: "Your upcoming hunts are cancelled",
        message:
          "The invitees are notified. They keep past hunts, without your name.",
      },
      territories: {
        title: "Your territories are handed over or erased",
        message:
          "Each goes to a hunter who can edit it. If there is none, it is erased.",
      },
      groups: {
        title: "Your groups are handed over",
        message:
          "Another member becomes their admin. A group with no other member is erased.",
      },
      phone: {
        title: "Local copies are erased",
        message: "Drafts, unsent items, photos and offline maps.",
      },
    },
  },
  picker: {
    search: "Search for a hunter",
    confirm_zero: "Add",
    confirm_one: "Add {{count}} hunter",
    confirm_other: "Add {{count}} hunters",
    noQuery: {
      title: "Who are you looking for?",
      message: "Enter the name of a hunter who uses Layon.",
    },
    noMatch: {
      title: "No hunter found",
      message: "Check the name, or suggest that they install Layon.",
    },
  },
  signOut: {
    action: "Sign out",
    cancel: "Stay signed in",
    title: "Sign out?",
    message: "You will need a connection to sign in again.",
    unsentMessage_one:
      "{{count}} item has not been sent. It will wait for your next sign-in on this phone.",
    unsentMessage_other:
      "{{count}} items have not been sent. They will wait for your next sign-in on this phone.",
  },
  outbox: { updateProfile: "Profile change" },
  errors: {
    invalid_token: "Your sign-in has expired. Sign in again.",
    invalid_id_token: "Google did not confirm your identity. Try again.",
    email_not_verified:
      "This Google account’s address is not verified. Verify it, or choose another account.",
    google_unavailable: "Google cannot be reached. Try again in a moment.",
    server_not_configured:
      "This build of Layon has no server address, so signing in is not possible.",
    google_not_configured:
      "This build of Layon has no Google client ID, so signing in is not possible.",
    live_hunt_in_progress:
      "A hunt that you organise is live. End it, then delete your account.",
    user_not_found: "This hunter cannot be found.",
  },
};
