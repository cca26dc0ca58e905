import { compareNames } from "@/lib/sorting";
import {
  type AnimalCount,
  formatSpecies,
  getSpeciesChoice,
  type ReportKind,
  type SpeciesFields,
} from "@/lib/species";

/** In the order of display. */
export const OUTCOMES: ReportKind[] = ["shot", "seen", "wounded", "missed"];

export type SearchOutcome = "found" | "not_found";
export type OutcomeCounts = Record<ReportKind, number>;

export interface CountedReport extends AnimalCount {
  searchOutcome: SearchOutcome | null;
  tagNumber: string | null;
}

export interface SpeciesTotal extends SpeciesFields {
  /** The translated or typed name. It is unique among the totals. */
  label: string;
  counts: OutcomeCounts;
  tagNumbers: string[];
}

/** A wounded animal that was found counts as shot. */
function getOutcome({ kind, searchOutcome }: CountedReport): ReportKind {
  return searchOutcome === "found" ? "shot" : kind;
}

export function isSearchOpen({ kind, searchOutcome }: CountedReport): boolean {
  return kind === "wounded" && searchOutcome === null;
}

export function countOutcomes(reports: CountedReport[]): OutcomeCounts {
  const counts = { seen: 0, shot: 0, wounded: 0, missed: 0 };
  for (const report of reports) {
    counts[getOutcome(report)] += report.count;
  }
  return counts;
}

/** Most shot first, then most seen. Typed names that differ only by case are one species. */
export function getSpeciesTotals(reports: CountedReport[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const report of reports) {
    const { species, speciesName, count, tagNumber } = report;
    const label = formatSpecies(getSpeciesChoice(report));
    const key = label.toLowerCase();
    const total: SpeciesTotal = totals.get(key) ?? {
      species,
      speciesName,
      label,
      counts: countOutcomes([]),
      tagNumbers: [],
    };
    total.counts[getOutcome(report)] += count;
    if (tagNumber) {
      total.tagNumbers.push(tagNumber);
    }
    totals.set(key, total);
  }
  return [...totals.values()].sort(
    (first, second) =>
      second.counts.shot - first.counts.shot ||
      second.counts.seen - first.counts.seen ||
      compareNames(first.label, second.label),
  );
}
