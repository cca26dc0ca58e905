import type { accounts as french } from "@/locales/fr/accounts";

export const accounts: typeof french = {
  signIn: {
    tagline: "Your ground and your team, even with no signal.",
    google: "Continue with Google",
    offline: "No network: you need one to sign in.",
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
    message: "You will need a network to sign in again.",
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
    google_not_configured:
      "This build of Layon has no Google client ID, so signing in is not possible.",
    user_not_found: "This hunter cannot be found.",
  },
};
