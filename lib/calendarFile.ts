import ICAL from "ical.js";

const PRODUCT_ID = "-//Layon//Agenda//FR";

interface CalendarHuntDay {
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
  territoryName: string | null;
  notes: string | null;
  revision: number;
}

function createUtcTime(timestamp: string): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(timestamp), true);
}

/** Returns an .ics file. Its UID and SEQUENCE let a calendar update the event when it is imported again. */
export function createCalendarFile(
  huntDay: CalendarHuntDay,
  createdAt: string,
): string {
  const event = new ICAL.Component("vevent");
  event.addPropertyWithValue("uid", `${huntDay.id}@layon`);
  event.addPropertyWithValue("sequence", huntDay.revision);
  event.addPropertyWithValue("dtstamp", createUtcTime(createdAt));
  event.addPropertyWithValue("dtstart", createUtcTime(huntDay.startsAt));
  event.addPropertyWithValue("dtend", createUtcTime(huntDay.endsAt));
  event.addPropertyWithValue("summary", huntDay.title);
  if (huntDay.territoryName) {
    event.addPropertyWithValue("location", huntDay.territoryName);
  }
  if (huntDay.notes) {
    event.addPropertyWithValue("description", huntDay.notes);
  }

  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", PRODUCT_ID);
  calendar.addSubcomponent(event);
  return `${calendar.toString()}\r\n`;
}
