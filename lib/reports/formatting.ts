import { getLocalDate } from "@/lib/calendar";
import {
  formatDate,
  formatKilograms,
  formatTime,
  joinDetails,
} from "@/lib/formatting";
import {
  formatAnimalCount,
  getSpeciesGender,
  type ReportKind,
} from "@/lib/species";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";

import {
  type CountedReport,
  getSpeciesTotals,
  type OutcomeCounts,
  OUTCOMES,
  type SearchOutcome,
} from "./totals";
import type { Report, ReportedHunt } from "./types";

export function formatHunterName({
  hunterName,
}: {
  hunterName: string | null;
}): string {
  return hunterName ?? i18next.t("summary.report.unknownHunter");
}

export function formatSearchOutcome(outcome: SearchOutcome | null): string {
  return i18next.t(`summary.search.${outcome ?? "open"}`);
}

/** "8 h 34 – 15 h 52". A scheduled time replaces one that was not recorded. */
export function formatActualHours(
  huntDay: ReportedHunt,
  locale: Locale,
): string {
  const { state, startsAt, endsAt, liveStartedAt, liveEndedAt, timeZone } =
    huntDay;
  const start = formatTime(liveStartedAt ?? startsAt, locale, timeZone);
  return state === "live"
    ? i18next.t("summary.liveSince", { start })
    : `${start} – ${formatTime(liveEndedAt ?? endsAt, locale, timeZone)}`;
}

/** "9 h 40", with the date for a report written on another day than the hunt's. */
export function formatReportTime(
  { createdAt }: Report,
  { startsAt, timeZone }: ReportedHunt,
  locale: Locale,
): string {
  const time = formatTime(createdAt, locale, timeZone);
  return getLocalDate(createdAt, timeZone) === getLocalDate(startsAt, timeZone)
    ? time
    : `${formatDate(createdAt, locale, timeZone)}, ${time}`;
}

/** "Retrouvé · Mâle · 42,5 kg · bracelet SAI 1207". */
export function formatAnimalDetails(
  { kind, searchOutcome, sex, weightKg, tagNumber }: Report,
  locale: Locale,
): string {
  return joinDetails(
    kind === "wounded" && formatSearchOutcome(searchOutcome),
    sex && i18next.t(`summary.sex.${sex}`),
    weightKg !== null && formatKilograms(weightKg, locale),
    tagNumber && formatTagNumbers([tagNumber]),
  );
}

/** "bracelet CHI 2041", "3 bracelets", or an empty string. */
export function formatTagNumbers(tagNumbers: string[]): string {
  return tagNumbers.length > 0
    ? i18next.t("summary.tags", {
        count: tagNumbers.length,
        tagNumber: tagNumbers[0],
      })
    : "";
}

/** "prélevés", agreed with `count` and with `species`, if it is listed. */
export function formatOutcomeLabel(
  outcome: ReportKind,
  count: number,
  species = "",
): string {
  return i18next.t(
    `species.participles.${getSpeciesGender(species)}.${outcome}`,
    { count },
  );
}

/** "3 prélevés". */
export function formatOutcomeCount(
  outcome: ReportKind,
  counts: OutcomeCounts,
  species: string,
): string {
  return `${counts[outcome]} ${formatOutcomeLabel(outcome, counts[outcome], species)}`;
}

/** "11 vus · 1 manqué": every outcome other than shot. */
export function formatOtherOutcomes(
  counts: OutcomeCounts,
  species: string,
): string {
  return joinDetails(
    ...OUTCOMES.filter(
      (outcome) => outcome !== "shot" && counts[outcome] > 0,
    ).map((outcome) => formatOutcomeCount(outcome, counts, species)),
  );
}

/** ["3 sangliers prélevés", "1 chevreuil prélevé"]. */
export function formatSpeciesCounts(
  reports: CountedReport[],
  outcome: ReportKind,
): string[] {
  return getSpeciesTotals(reports)
    .filter(({ counts }) => counts[outcome] > 0)
    .map((total) =>
      formatAnimalCount({
        ...total,
        kind: outcome,
        count: total.counts[outcome],
      }),
    );
}

/** The text to publish. It has no coordinate, hunter, note or tag number. */
export function formatSharedTotals(
  { title, startsAt, timeZone }: ReportedHunt,
  reports: CountedReport[],
  locale: Locale,
): string {
  return [
    `${title}, ${formatDate(startsAt, locale, timeZone)}`,
    formatSpeciesCounts(reports, "shot").join(", ") ||
      i18next.t("summary.nothingShot"),
    formatSpeciesCounts(reports, "seen").join(", "),
  ]
    .filter(Boolean)
    .join("\n");
}
