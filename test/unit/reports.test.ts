import { formatOutcomeLabel } from "@/lib/reports/formatting";
import { getSeasonYear } from "@/lib/reports/seasons";
import {
  type CountedReport,
  countOutcomes,
  getSpeciesTotals,
} from "@/lib/reports/totals";
import { parseWeightKg } from "@/lib/validation/reports";

function buildReport(overrides: Partial<CountedReport>): CountedReport {
  return {
    kind: "shot",
    species: "roe_deer",
    count: 1,
    searchOutcome: null,
    tagNumber: null,
    ...overrides,
  };
}

test.each([
  ["42,5", 42.5],
  ["42.5", 42.5],
  ["0,310", 0.31],
  ["500", 500],
  ["", null],
  [",", null],
  ["0", null],
  ["-3", null],
  ["501", null],
  ["1e2", null],
  ["4,2,5", null],
])("parseWeightKg for %j returns %s", (text, expectedWeightKg) => {
  expect(parseWeightKg(text)).toBe(expectedWeightKg);
});

test.each([
  ["2026-06-30T21:59:00Z", 2025],
  ["2026-06-30T22:00:00Z", 2026],
  ["2027-01-09T08:00:00Z", 2026],
])("getSeasonYear for %s in Paris returns %d", (instant, expectedYear) => {
  expect(getSeasonYear(instant, "Europe/Paris")).toBe(expectedYear);
});

test.each([
  [null, { shot: 0, wounded: 1 }],
  ["not_found", { shot: 0, wounded: 1 }],
  ["found", { shot: 1, wounded: 0 }],
] as const)(
  "a wounded animal with searchOutcome %s counts as %j",
  (searchOutcome, expectedCounts) => {
    expect(
      countOutcomes([buildReport({ kind: "wounded", searchOutcome })]),
    ).toMatchObject(expectedCounts);
  },
);

test("getSpeciesTotals groups other species by name, ignoring case", () => {
  const reports = ["Pluvier", "vanneau", "VANNEAU"].map((speciesName) =>
    buildReport({ species: "other", speciesName }),
  );

  expect(getSpeciesTotals(reports)).toMatchObject([
    { label: "Vanneau", counts: { shot: 2 } },
    { label: "Pluvier", counts: { shot: 1 } },
  ]);
});

test.each([
  ["woodcock", "prélevées"],
  ["wild_boar", "prélevés"],
  ["other", "prélevés"],
])("formatOutcomeLabel for two of %s returns %s", (species, expectedLabel) => {
  expect(formatOutcomeLabel("shot", 2, species)).toBe(expectedLabel);
});
