import {
  formatDay,
  formatDistance,
  formatHectares,
  formatTime,
} from "@/lib/formatting";
import { getInitials, matchesSearch } from "@/lib/text";

test.each([
  {
    instant: "2027-01-09T07:30:00Z",
    locale: "fr",
    expectedText: "8\u00a0h\u00a030",
  },
  { instant: "2027-01-09T15:00:00Z", locale: "fr", expectedText: "16\u00a0h" },
  { instant: "2027-01-09T07:30:00Z", locale: "en", expectedText: "8:30" },
] as const)(
  "formatTime returns $expectedText in $locale",
  ({ instant, locale, expectedText }) => {
    expect(formatTime(instant, locale, "Europe/Paris")).toBe(expectedText);
  },
);

test("formatDay uses the date in the given time zone", () => {
  expect(formatDay("2027-01-08T23:30:00Z", "fr", "Europe/Paris")).toBe(
    "Samedi 9 janvier",
  );
});

test("formatHectares uses a decimal comma in French", () => {
  expect(formatHectares(12.5, "fr")).toBe("12,5\u00a0ha");
});

test("formatDistance switches to kilometres when the metres round to 1,000", () => {
  expect(formatDistance(999.7, "en")).toBe("1.0\u00a0km");
});

test("getInitials uses the first and last words", () => {
  expect(getInitials("Éloïse de la Tour")).toBe("ÉT");
});

test("matchesSearch ignores accents, case and word order", () => {
  expect(matchesSearch("Marie-Hélène Lebœuf", "LEBOEUF helene")).toBe(true);
});
