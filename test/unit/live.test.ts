import {
  formatAge,
  formatAgeRange,
  formatRelativePosition,
} from "@/lib/liveFormatting";
import { isPositionStale } from "@/lib/livePositions";
import {
  formatAnimalCount,
  parseSpeciesChoice,
  searchSpecies,
} from "@/lib/species";
import { i18next } from "@/locales";

const ORIGIN = { lat: 46, lon: 5 };

afterEach(() => i18next.changeLanguage("fr"));

test.each([
  ["fr", "shot", "roe_deer", 1, "1 chevreuil prélevé"],
  ["fr", "shot", "woodcock", 2, "2 bécasses prélevées"],
  ["fr", "seen", "badger", 3, "3 blaireaux vus"],
  ["fr", "seen", "vanneau", 2, "2 × Vanneau (vu)"],
  ["en", "missed", "canada_goose", 2, "2 Canada geese missed"],
] as const)(
  "formatAnimalCount in %s for %s, %s, %d returns %s",
  async (locale, kind, species, count, expectedText) => {
    await i18next.changeLanguage(locale);

    expect(
      formatAnimalCount({ kind, count, ...parseSpeciesChoice(species) }),
    ).toBe(expectedText);
  },
);

test.each([
  ["palombe", ["wood_pigeon"]],
  ["BETE NOIRE", ["wild_boar"]],
  ["lievre", ["brown_hare", "mountain_hare"]],
  ["aliases", []],
])("searchSpecies for %s returns %j", (query, expectedKeys) => {
  expect(searchSpecies(query)).toEqual(expectedKeys);
});

test.each([
  [299_999, false],
  [300_000, true],
])(
  "isPositionStale at an age of %d ms returns %s",
  (ageMs, expectedIsStale) => {
    expect(
      isPositionStale(
        { ...ORIGIN, recordedAt: new Date(0).toISOString() },
        ageMs,
      ),
    ).toBe(expectedIsStale);
  },
);

test.each([
  [59_999, "59\u00a0s"],
  [60_000, "1\u00a0min"],
  [3_600_000, "1\u00a0h"],
])("formatAge for %d ms returns %s", (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});

test.each([
  [{ lat: 45.99784, lon: 5 }, "240\u00a0m au sud"],
  [{ lat: 46, lon: 5.02 }, "1,5\u00a0km à l’est"],
  [{ lat: 46.0001, lon: 5 }, "tout près"],
])("formatRelativePosition for %j returns %s", (target, expectedText) => {
  expect(formatRelativePosition(ORIGIN, target, "fr")).toBe(expectedText);
});

test.each([
  [[420_000, 12_000, 30_000], "12\u00a0s – 7\u00a0min"],
  [[60_000, 90_000], "1\u00a0min"],
])("formatAgeRange for %j returns %s", (agesMs, expectedText) => {
  expect(formatAgeRange(agesMs)).toBe(expectedText);
});
