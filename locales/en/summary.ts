import type { summary as french } from "@/locales/fr/summary";

export const summary: typeof french = {
  title: "The day’s bag",
  open: "See the day’s bag",
  participants_one: "participant",
  participants_other: "participants",
  liveSince: "since {{start}}",
  nothingShot: "No animal shot",
  tags_one: "tag {{tagNumber}}",
  tags_other: "{{count}} tags",
  reports: "Reports",
  add: "Add an animal",
  publish: "Post",
  share: "Share the totals",
  map: "Map of reports",
  openMap: "Enlarge the map",
  outdated: "This bag could not be updated: reports may be missing.",
  empty: {
    title: "No animal reported",
    message: "Add what was seen or shot, for yourself or for another hunter.",
  },
  search: {
    openCount_one: "{{count}} wounded animal to search for",
    openCount_other: "{{count}} wounded animals to search for",
    open: "To search for",
    found: "Found",
    not_found: "Not found",
    foundHint: "Counted as shot",
  },
  sex: { unknown: "Unknown", male: "Male", female: "Female" },
  report: {
    title: "Report",
    unknownHunter: "Unknown hunter",
    author: "Reported by {{name}}",
    weight: "Weight",
    correct: "Correct",
    deleteTitle: "Delete this report?",
    deleteMessage:
      "It will be removed from the bag, the map and the chat, for every participant.",
  },
  form: {
    correctTitle: "Correct the report",
    hunterSearch: "Hunter’s name",
    otherHunter: "Choose “{{name}}”",
    guest: "No Layon account",
    selectPosition: "Place on the map",
    positionRequired: "Place the animal on the map.",
    weight: "Weight in kg (optional)",
    invalidWeight:
      "Enter a weight such as 42.5, of {{maxWeightKg}} kg at most.",
    tagNumber: "Tag number (optional)",
  },
  columns: {
    date: "Date",
    time: "Reported at",
    hunt: "Hunt",
    territory: "Territory",
    species: "Species",
    outcome: "Outcome",
    count: "Count",
    search: "Search",
    hunter: "Hunter",
    position: "Position",
    sex: "Sex",
    weightKg: "Weight (kg)",
    tagNumber: "Tag",
    note: "Note",
  },
  outbox: {
    correctReport: "Correction of a report",
    setSearchOutcome: "Search for a wounded animal",
    deleteReport: "Deletion of a report",
  },
  errors: {
    report_not_found: "This report is no longer available.",
    not_report_editor:
      "Only its author, its hunter and the organiser can change this report.",
    report_not_wounded:
      "This report was corrected: the animal is no longer listed as wounded.",
    hunter_not_in_hunt:
      "This hunter is no longer part of the hunt. Correct the report.",
  },
};
