import type { alerts as french } from "@/locales/fr/alerts";

export const alerts: typeof french = {
  title: "Emergency alert",
  instruction: "Stop the hunt. Unload.",
  raisedBy: "{{name}} raised an alert at {{time}}.",
  trackingNotification: "Layon is trying to send your alert.",
  hemispheres: { north: "N", south: "S", east: "E", west: "W" },
  sos: {
    button: "SOS",
    label: "SOS, emergency",
    title: "Emergency",
    explanation:
      "The alert reaches participants with coverage, not the emergency services.",
    huntUnavailable:
      "This hunt is not on this phone, so you cannot alert its participants.",
    hold: "Hold to alert",
    confirmTitle: "Alert the participants?",
    confirmMessage: "Their phones will tell them to stop the hunt and unload.",
    confirm: "Alert",
  },
  position: {
    title: "Your position, to read aloud",
    latitude: "Latitude",
    longitude: "Longitude",
    time: "at {{time}}",
    detail: "Position at {{time}}, within {{accuracy}}",
    unreliable: "This position is old or imprecise: tell the operator.",
    searching: "Finding your position. You can alert and call without waiting.",
    notPermitted:
      "Layon has no access to your position. You can still alert and call.",
    permit: "Allow location",
    unknown: "Position unknown",
    unknownDetail: "Their phone sent no position.",
  },
  delivery: {
    notSent: "Alert not sent",
    retrying:
      "Layon keeps trying, even during a call. Also warn by voice or horn.",
    retryingInForeground:
      "Layon only keeps trying while on screen: return to it during the call. Also warn by voice or horn.",
    refused: "Warn the others by voice or horn.",
    sent: "Alert sent",
    raisedAt: "Raised at {{time}}",
    unseen: "Nobody has seen it yet. Also warn by voice or horn.",
    seen_one: "Seen by {{count}} participant of {{receiverCount}}",
    seen_other: "Seen by {{count}} participants of {{receiverCount}}",
  },
  received: {
    acknowledge: "I have seen the alert",
    acknowledgementNotSent: "Your reply has not been sent yet.",
    others_one: "{{count}} other open alert",
    others_other: "{{count}} other open alerts",
  },
  bar: {
    received: "Alert from {{name}}",
    own: "Your alert",
  },
  resolution: {
    action: "Resolve the alert",
    question: "Resolve the alert for all participants?",
    confirm: "Resolve",
    notice:
      "Alert from {{name}} resolved at {{time}}. Wait for the organiser’s instructions.",
    notSent: "The resolution of the alert from {{name}} has not been sent yet.",
  },
  calls: {
    call: "Call {{phoneNumber}}",
    write: "Text {{phoneNumber}}",
    failed: "Layon could not dial this number. Dial {{phoneNumber}} yourself.",
    otherNumbers: "Other numbers ({{country}})",
    coverage:
      "A call to 112 uses any operator’s network. With none at all, it fails.",
    services: {
      medical: "Medical emergencies",
      fire: "Fire service",
      police: "Police",
      airRescue: "Rega. In Valais, call 144",
      textMessage: "By SMS, if you cannot hear or speak",
    },
  },
  reception: {
    term: "Emergency alerts by notification",
    notSharing: "With the screen off, you will get no alerts.",
    notPermitted:
      "Notifications are off: with the screen off, you will get no emergency alerts.",
    permit: "Turn on notifications",
  },
  outbox: {
    updateAlertPosition: "Position of an alert",
    acknowledgeAlert: "Reply to an alert",
    resolveAlert: "Resolution of an alert",
  },
  errors: {
    alert_not_found: "This alert is no longer available.",
    not_alert_sender: "Only the alert’s sender can change its position.",
    alert_resolution_forbidden:
      "Only its sender and the organiser can resolve an alert.",
  },
};
