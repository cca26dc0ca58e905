import type { common as french } from "@/locales/fr/common";

export const common: typeof french = {
  appName: "Layon",
  tabs: {
    wall: "Wall",
    map: "Map",
    agenda: "Agenda",
    groups: "Groups",
    profile: "Profile",
  },
  countries: { FR: "France", CH: "Switzerland", BE: "Belgium" },
  actions: {
    accept: "Accept",
    acceptNamed: "Accept: {{name}}",
    back: "Back",
    cancel: "Cancel",
    clearSearch: "Clear the search",
    close: "Close",
    decline: "Decline",
    declineNamed: "Decline: {{name}}",
    delete: "Delete",
    edit: "Edit",
    keep: "Keep",
    more: "More options",
    notNow: "Not now",
    openSettings: "Open settings",
    retry: "Retry",
    save: "Save",
    send: "Send",
  },
  discardDraft: {
    action: "Discard draft",
    title: "Discard this draft?",
    confirm: "Discard",
  },
  states: {
    loading: "Loading",
    offline: {
      title: "No network",
      message:
        "This is not on your phone yet. It will appear when the network returns.",
    },
    error: {
      title: "Could not load",
      message: "The server is not responding properly. Try again in a moment.",
    },
    unavailable: {
      title: "This is no longer available",
      message: "It was deleted, or you do not have access to it.",
      action: "Go back",
    },
    recovery: {
      title: "Layon ran into a problem",
      message: "Your data and unsent items are safe on this phone.",
    },
  },
  time: {
    now: "just now",
    minutesAgo: "{{count}}\u00a0min ago",
    hoursAgo: "{{count}}\u00a0h ago",
    daysAgo_one: "yesterday",
    daysAgo_other: "{{count}}\u00a0days ago",
  },
  validation: {
    minLength_one: "This field is required.",
    minLength_other: "Enter at least {{count}} characters.",
    maxLength: "Use no more than {{maxLength, number}} characters.",
  },
  photo: {
    add: "Add a photo",
    change: "Change the photo",
    remove: "Remove the photo",
    unavailable: "Photo unavailable",
    camera: {
      action: "Take a photo",
      deniedTitle: "Camera not allowed",
      deniedMessage:
        "In your phone’s settings, open Layon, then allow the camera.",
    },
    gallery: {
      action: "Choose from the gallery",
      deniedTitle: "Gallery not allowed",
      deniedMessage:
        "In your phone’s settings, open Layon, then allow access to photos.",
    },
  },
  errors: {
    unknown: "Something unexpected happened. Try again.",
    network_error: "The server cannot be reached. Check your network.",
    server_error: "The server has a problem. Try again in a moment.",
    rate_limited: "Too much at once. Wait a minute.",
    payload_too_large:
      "This is over the size limit: 2\u00a0MB, or 10\u00a0MB for a photo.",
    bad_request: "The server did not understand this. Update Layon.",
    invalid_input:
      "The server refused something you entered. Edit it, then try again.",
    not_found: "This no longer exists.",
    id_conflict:
      "This conflicts with another item. Discard it, then start again.",
    write_superseded:
      "A more recent change reached the server first. Try again.",
    invalid_image:
      "This file is not a readable photo. Choose a JPEG, PNG or WebP.",
    image_too_large: "This photo is over 10\u00a0MB or 25\u00a0megapixels.",
    media_not_found: "The server no longer has this photo. Add it again.",
    photo_file_missing: "This photo is no longer on the phone. Add it again.",
  },
};
