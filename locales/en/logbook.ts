import type { logbook as french } from "@/locales/fr/logbook";

export const logbook: typeof french = {
  title: "Logbook",
  season: "Season {{season}}",
  seasonPeriod: "From 1 July to 30 June",
  outingCount_one: "outing",
  outingCount_other: "outings",
  outings: "Outings",
  chart: "By species",
  noReport: "No report",
  export: "Export the season as CSV",
  outdated_one:
    "{{count}} outing is still to be downloaded: totals may be incomplete.",
  outdated_other:
    "{{count}} outings are still to be downloaded: totals may be incomplete.",
  empty: {
    title: "Your logbook is empty",
    message: "After each hunt, your outing and your reports appear here.",
    action: "Open the agenda",
  },
};
