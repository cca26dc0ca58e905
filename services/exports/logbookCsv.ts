import Papa from "papaparse";

import { getLocalDate } from "@/lib/calendar";
import { formatSearchOutcome } from "@/lib/reports/formatting";
import {
  formatReportKind,
  formatSpecies,
  getSpeciesChoice,
} from "@/lib/species";
import type { Locale } from "@/lib/time";
import { i18next } from "@/locales";
import type { ReportView } from "@/services/database/queries/animalReports";
import type { Outing } from "@/services/database/queries/logbook";

const COLUMNS = [
  "date",
  "hunt",
  "territory",
  "species",
  "outcome",
  "count",
  "search",
  "sex",
  "weightKg",
  "tagNumber",
  "note",
] as const;
// Excel reads a file without it as Windows-1252.
const BYTE_ORDER_MARK = "\ufeff";
// A French spreadsheet splits on semicolons, since its decimal separator is the comma.
const DELIMITERS: Record<Locale, string> = { fr: ";", en: "," };
// Papa's default pattern misses a cell that has several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function createReportCells(report: ReportView, locale: Locale): Row {
  const { kind, count, searchOutcome, sex, weightKg, tagNumber, note } = report;
  return {
    species: formatSpecies(getSpeciesChoice(report)),
    outcome: formatReportKind(kind),
    count,
    search: kind === "wounded" ? formatSearchOutcome(searchOutcome) : null,
    sex: sex && i18next.t(`summary.sex.${sex}`),
    weightKg: weightKg?.toLocaleString(locale),
    tagNumber,
    note,
  };
}

function createOutingRows({ huntDay, reports }: Outing, locale: Locale): Row[] {
  const outingCells = {
    date: getLocalDate(huntDay.startsAt, huntDay.timeZone),
    hunt: huntDay.title,
    territory: huntDay.territoryName,
  };
  return reports.length === 0
    ? [outingCells]
    : reports.map((report) => ({
        ...outingCells,
        ...createReportCells(report, locale),
      }));
}

/** One row per report, and one for each outing that has none. */
export function createLogbookCsv(outings: Outing[], locale: Locale): string {
  const rows = outings.flatMap((outing) => createOutingRows(outing, locale));
  const table = {
    fields: COLUMNS.map((column) => i18next.t(`summary.columns.${column}`)),
    data: rows.map((row) => COLUMNS.map((column) => row[column])),
  };
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, {
      delimiter: DELIMITERS[locale],
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}
