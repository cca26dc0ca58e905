import { moment } from "@/lib/time";

// When this fails, upgrade moment-timezone.
test("the bundled time zone data has next year's daylight saving time", () => {
  const nextYear = new Date().getFullYear() + 1;

  expect(moment.tz(`${nextYear}-07-01`, "Europe/Paris").format("Z")).toBe(
    "+02:00",
  );
});
