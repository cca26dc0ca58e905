import ICAL from "ical.js";

import { createAgendaEntry, getMonthItems } from "@/lib/agenda";
import { getMonthWeeks } from "@/lib/calendar";
import { createCalendarFile } from "@/lib/calendarFile";
import {
  convertScheduleToPeriod,
  getDefaultSchedule,
  getDuplicateSchedule,
} from "@/lib/huntSchedule";
import {
  canOpenLiveMode,
  getHuntPhase,
  getStartWindowOpeningMs,
} from "@/lib/huntTiming";
import { getSunTimes } from "@/lib/sunTimes";
import { MINUTE_MS } from "@/lib/time";

// Sunday, from 08:00 to 16:00 in Paris, one week before summer time ends.
const HUNT_DAY = {
  id: "hunt-day",
  title: "Battue",
  startsAt: "2027-10-24T06:00:00.000Z",
  endsAt: "2027-10-24T14:00:00.000Z",
  timeZone: "Europe/Paris",
  state: "scheduled",
  liveStartedAt: null,
  ownStatus: "accepted",
  territoryName: null,
  notes: null,
  revision: 0,
} as const;

function duplicateHuntDay(timestamp: string) {
  return convertScheduleToPeriod(
    getDuplicateSchedule(HUNT_DAY, Date.parse(timestamp)),
  );
}

test("a duplicate keeps 08:00 local across the end of summer time", () => {
  expect(duplicateHuntDay(HUNT_DAY.endsAt).startsAt).toBe(
    "2027-10-31T07:00:00.000Z",
  );
});

test("the start window of that duplicate opens at 05:00Z", () => {
  expect(getStartWindowOpeningMs(duplicateHuntDay(HUNT_DAY.endsAt))).toBe(
    Date.parse("2027-10-31T05:00:00Z"),
  );
});

test("the duplicate of an old hunt day is on the next same weekday", () => {
  expect(duplicateHuntDay("2027-12-01T12:00:00Z").startsAt).toBe(
    "2027-12-05T07:00:00.000Z",
  );
});

test.each([
  {
    time: "07:00",
    expected: { date: "2027-01-08", startTime: "08:30", endTime: "17:00" },
  },
  {
    time: "10:10",
    expected: { date: "2027-01-08", startTime: "10:30", endTime: "17:00" },
  },
  {
    time: "15:40",
    expected: { date: "2027-01-08", startTime: "16:00", endTime: "19:00" },
  },
  {
    time: "16:00",
    expected: { date: "2027-01-09", startTime: "08:30", endTime: "17:00" },
  },
])(
  "the default schedule at $time starts on $expected.date at $expected.startTime",
  ({ time, expected }) => {
    expect(
      getDefaultSchedule(undefined, Date.parse(`2027-01-08T${time}`)),
    ).toMatchObject(expected);
  },
);

test("the default schedule for today at 22:10 ends the next day", () => {
  expect(
    getDefaultSchedule("2027-01-08", Date.parse("2027-01-08T22:10")),
  ).toMatchObject({ startTime: "22:30", endTime: "01:30", endsNextDay: true });
});

test("an overnight hunt ends at its local time when the clocks change", () => {
  const schedule = {
    date: "2027-10-30",
    startTime: "21:00",
    endTime: "06:00",
    endsNextDay: true,
    timeZone: "Europe/Paris",
  };

  expect(convertScheduleToPeriod(schedule)).toMatchObject({
    startsAt: "2027-10-30T19:00:00.000Z",
    endsAt: "2027-10-31T05:00:00.000Z",
  });
});

test.each([
  { state: "scheduled", time: "03:59:59", expectedPhase: "upcoming" },
  { state: "scheduled", time: "04:00:00", expectedPhase: "startable" },
  { state: "scheduled", time: "14:00:00", expectedPhase: "startable" },
  { state: "scheduled", time: "14:00:01", expectedPhase: "over" },
  { state: "live", time: "18:00:00", expectedPhase: "live" },
  { state: "live", time: "18:00:01", expectedPhase: "over" },
] as const)(
  "a $state hunt is $expectedPhase at $time UTC",
  ({ state, time, expectedPhase }) => {
    const huntDay = {
      ...HUNT_DAY,
      state,
      liveStartedAt: state === "live" ? HUNT_DAY.startsAt : null,
    };

    expect(getHuntPhase(huntDay, Date.parse(`2027-10-24T${time}Z`))).toBe(
      expectedPhase,
    );
  },
);

test.each([
  ["accepted", "live", false, true],
  ["declined", "live", false, false],
  ["accepted", "startable", true, true],
  ["accepted", "startable", false, false],
  ["accepted", "upcoming", true, false],
  ["invited", "startable", true, false],
] as const)(
  "canOpenLiveMode(%s, %s, isOffline=%s) is %s",
  (ownStatus, phase, isOffline, expectedResult) => {
    expect(canOpenLiveMode({ ownStatus }, phase, isOffline)).toBe(
      expectedResult,
    );
  },
);

test.each([
  { month: "2027-01", expectedFirstDate: "2026-12-28", expectedWeekCount: 5 },
  { month: "2027-02", expectedFirstDate: "2027-02-01", expectedWeekCount: 4 },
  { month: "2027-08", expectedFirstDate: "2027-07-26", expectedWeekCount: 6 },
])(
  "$month has $expectedWeekCount weeks from Monday $expectedFirstDate",
  ({ month, expectedFirstDate, expectedWeekCount }) => {
    const weeks = getMonthWeeks(month);

    expect([weeks[0][0], weeks.length]).toEqual([
      expectedFirstDate,
      expectedWeekCount,
    ]);
  },
);

test("the current month lists an unanswered invitation behind many later hunt days", () => {
  const timeMs = Date.parse("2027-01-08T12:00:00Z");
  const invitation = createAgendaEntry(
    { ...HUNT_DAY, ownStatus: "invited" },
    timeMs,
  );
  const entries = [
    ...Array(10).fill(createAgendaEntry(HUNT_DAY, timeMs)),
    invitation,
  ];

  expect(getMonthItems(entries, "2027-01", "2027-01-08")).toContain(invitation);
});

test("getSunTimes uses the local date for a hunt that starts just after midnight", () => {
  const { sunriseMs } = getSunTimes("2027-06-20T22:10:00Z", "Europe/Paris", {
    lat: 48.857,
    lon: 2.352,
  });

  expect(
    Math.abs(sunriseMs - Date.parse("2027-06-21T05:47:00+02:00")),
  ).toBeLessThan(2 * MINUTE_MS);
});

test("getSunTimes returns null during a polar night", () => {
  expect(
    getSunTimes("2027-12-21T10:00:00Z", "Europe/Oslo", { lat: 78, lon: 15 }),
  ).toBeNull();
});

test("a calendar file keeps notes that contain its own syntax", () => {
  const notes = `Café; pain, "vin" \\ 🦌\nEND:VEVENT\n${"é".repeat(100)}`;

  const file = createCalendarFile({ ...HUNT_DAY, notes }, HUNT_DAY.startsAt);

  const event = ICAL.Component.fromString(file).getFirstSubcomponent("vevent");
  expect(event.getFirstPropertyValue("description")).toBe(notes);
});
