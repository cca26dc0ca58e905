import type { observations as french } from "@/locales/fr/observations";

export const observations: typeof french = {
  title: "My observations",
  photo: "Photo of the observation",
  recipients:
    "Layon’s moderators read your observations. They are not passed on to any authority.",
  categories: {
    wildlife_damage: "Wildlife damage",
    disease_or_death: "Sick or dead animal",
    incident: "Incident",
    other: "Other",
  },
  statuses: { submitted: "Submitted", received: "Received", closed: "Closed" },
  empty: {
    title: "Become a sentinel",
    message:
      "Wildlife damage, a sick animal, an incident: record what you see in the field, even with no signal.",
  },
  form: {
    title: "New observation",
    descriptionAndPhoto: "Description and photo",
    description: "Description",
    descriptionHint: "What did you see?",
    changePhoto: "Change or remove the photo",
    recipients: "For Layon’s moderators, not the authorities.",
    draftInProgress: "Send or discard this draft first.",
    advice: {
      disease_or_death:
        "Do not touch the animal. Tell your federation or the wildlife service yourself.",
      incident:
        "Layon does not alert the emergency services. In an emergency, call 112.",
    },
    missing: {
      category: "Choose a category to send.",
      position: "A position is needed to send.",
      confirmation: "Confirm or move the pin to send.",
    },
  },
  position: {
    pin: "Location of the observation",
    confirm: "Confirm",
    move: "Move the pin",
    followGps: "Use my current position",
    place: "Place the pin by hand",
    allow: "Allow location",
    notPermitted: {
      title: "Location is not allowed",
      message:
        "Allow it to locate this observation, or place the pin on the map.",
    },
    searching: {
      title: "Finding your position…",
      message: "Check that the phone’s location is turned on.",
    },
    accurate: { title: "Your position", message: "Accurate to {{accuracy}}." },
    inaccurate: {
      title: "Weak GPS ({{accuracy}}).",
      message: "Check the pin.",
    },
    restored: {
      title: "Saved position",
      message: "Recorded when you started this.",
    },
    confirmed: { title: "Pin confirmed", message: "You can still move it." },
  },
  discardMessage: "Its description, photo and position will be erased.",
  outbox: { createObservation: "Observation" },
};
