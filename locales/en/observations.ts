import type { observations as french } from "@/locales/fr/observations";

export const observations: typeof french = {
  photo: "Photo of the observation",
  categories: {
    wildlife_damage: "Wildlife damage",
    disease_or_death: "Sick or dead animal",
    incident: "Incident",
    other: "Other",
  },
  statuses: { submitted: "Submitted", received: "Received", closed: "Closed" },
};
