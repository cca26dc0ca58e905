import type { live as french } from "@/locales/fr/live";

export const live: typeof french = {
  title: "Live hunt",
  trackingNotification: "Your position is shared with the participants.",
  header: {
    minimize: "Minimise the hunt",
    located_one: "{{count}} of {{participantCount}} located",
    located_other: "{{count}} of {{participantCount}} located",
  },
  bar: {
    label: "Back to the hunt: {{title}}, {{status}}",
    sharing: "Live · sharing your position",
    notSharing: "Live · position not shared",
    offline: "Live · no network",
    notOpened: "Live · tap to join",
    waiting: "Waiting for the start",
  },
  age: {
    seconds: "{{count}}\u00a0s",
    minutes: "{{count}}\u00a0min",
    hours: "{{count}}\u00a0h",
  },
  directions: {
    north: "{{distance}} north",
    northEast: "{{distance}} north-east",
    east: "{{distance}} east",
    southEast: "{{distance}} south-east",
    south: "{{distance}} south",
    southWest: "{{distance}} south-west",
    west: "{{distance}} west",
    northWest: "{{distance}} north-west",
    nearby: "very close",
  },
  explanation: {
    status: "Position not shared",
    title: "Stay visible, phone in your pocket",
    message:
      "Layon uses your location, even with the screen off, to show it to the other participants.",
    audience: "Only to those in this hunt",
    duration: "Until the end, 12 hours at most",
    retention: "Deleted after 30 days",
    accept: "Continue",
  },
  notices: {
    offline:
      "No network. Positions no longer update, for you or for the others.",
    offlineSince:
      "No network for {{duration}}. The others no longer see you move.",
    waiting:
      "Waiting for the organiser to start. Nobody sees your position yet.",
    viewOnly: "View only: without location access, the others cannot see you.",
    notSharing: "Position not shared: the others do not see you move.",
    approximate:
      "Approximate location: turn on precise location in the settings.",
    searching:
      "Looking for your position. The phone’s location must be turned on.",
  },
  participants: {
    title: "Participants",
    ownName: "{{name}} (you)",
    marker: "{{name}}, {{age}} ago",
    staleMarker: "{{name}}, old position, {{age}} ago",
    group: "{{participantCount}} participants close together, {{detail}} ago",
    stale: "old position",
    noPosition: "No position",
    caution: "Walkers and hunters without coverage are not on the map.",
    sharing: "Share my position",
  },
  chat: {
    title: "Chat",
    open: "Open the chat",
    close: "Minimise the chat",
    message: "Message",
    you: "You",
    unread_one: "{{count}} unread message",
    unread_other: "{{count}} unread messages",
    pending: "Not sent yet",
    emptyTitle: "No messages",
    emptyMessage: "Write to all participants. No phone makes a sound.",
    emptyHistory: "Nobody wrote or reported an animal during this hunt.",
    quickReplies: {
      atStand: "At my stand",
      walker: "Walker in sight",
      received: "Got it",
      dogFound: "Dog found",
      dogLost: "Dog lost",
    },
  },
  report: {
    action: "Report",
    title: "Report an animal",
    submit: "Report {{animals}}",
    other: "Other",
    speciesRequired: "Choose a species.",
    search: "Search for a species",
    customSpecies: "Report “{{name}}”",
    customSpeciesDetail: "A species that is not listed",
    count: "Count",
    decrease: "One fewer",
    increase: "One more",
    note: "Note (optional)",
    pinRequired:
      "Your position is not shared: you will place the animal on the map.",
    pinTitle: "Where was the animal?",
  },
  end: {
    action: "End hunt",
    title: "End the hunt?",
    message_one: "Your position will no longer be shared.",
    message_other: "Position sharing will stop for all {{count}} participants.",
    confirm: "End",
    cancel: "Not yet",
  },
  closed: {
    over: {
      title: "The hunt has ended",
      message:
        "Your position is no longer shared. You can still read the chat.",
    },
    cancelled: {
      title: "This hunt is cancelled",
      message: "Your position is not shared.",
    },
    notOpen: {
      title: "Live mode is not open",
      message:
        "The organiser can start it from 2 hours before the start until the end time.",
    },
    huntDay: "View the hunt day",
    chat: "Read the chat",
  },
  outbox: {
    sendMessage: "Hunt message",
    reportAnimal: "Animal report",
  },
  errors: {
    live_not_open:
      "This hunt’s live mode is not open: it was cancelled or postponed.",
    hunt_not_started: "The organiser has not started live mode yet.",
    position_sharing_ended: "Position sharing has ended for this hunt.",
    species_sighting_only: "This species can only be reported as seen.",
  },
};
