import {
  addDays,
  DATE_FORMAT,
  DAYS_PER_WEEK,
  getLocalDate,
  TIME_FORMAT,
} from "./calendar";
import { moment } from "./time";

const DEFAULT_START_TIME = "08:30";
const DEFAULT_END_TIME = "17:00";
const SAME_DAY_CUTOFF_TIME = "16:00";

/** A hunt day's times as the form shows them: a "YYYY-MM-DD" date and "HH:mm" times, local to `timeZone`. */
export interface HuntSchedule {
  date: string;
  startTime: string;
  endTime: string;
  endsNextDay: boolean;
  timeZone: string;
}

export interface HuntPeriod {
  startsAt: string;
  endsAt: string;
  timeZone: string;
}

export function convertScheduleToPeriod({
  date,
  startTime,
  endTime,
  endsNextDay,
  timeZone,
}: HuntSchedule): HuntPeriod {
  const endDate = addDays(date, endsNextDay ? 1 : 0);
  return {
    startsAt: moment.tz(`${date}T${startTime}`, timeZone).toISOString(),
    endsAt: moment.tz(`${endDate}T${endTime}`, timeZone).toISOString(),
    timeZone,
  };
}

export function convertPeriodToSchedule({
  startsAt,
  endsAt,
  timeZone,
}: HuntPeriod): HuntSchedule {
  const date = getLocalDate(startsAt, timeZone);
  return {
    date,
    startTime: moment(startsAt).tz(timeZone).format(TIME_FORMAT),
    endTime: moment(endsAt).tz(timeZone).format(TIME_FORMAT),
    endsNextDay: getLocalDate(endsAt, timeZone) !== date,
    timeZone,
  };
}

/** Uses `date` if it is valid. Otherwise today, or tomorrow from SAME_DAY_CUTOFF_TIME. */
export function getDefaultSchedule(
  date: string | undefined,
  timeMs: number,
): HuntSchedule {
  const isPastCutoff =
    moment(timeMs).format(TIME_FORMAT) >= SAME_DAY_CUTOFF_TIME;
  return {
    date:
      date && moment(date, DATE_FORMAT, true).isValid()
        ? date
        : addDays(getLocalDate(timeMs), isPastCutoff ? 1 : 0),
    startTime: DEFAULT_START_TIME,
    endTime: DEFAULT_END_TIME,
    endsNextDay: false,
    timeZone: moment.tz.guess(),
  };
}

/** Keeps the weekday and the local times of `period`, in the first later week whose date is after `timeMs`. */
export function getDuplicateSchedule(
  period: HuntPeriod,
  timeMs: number,
): HuntSchedule {
  const schedule = convertPeriodToSchedule(period);
  const today = getLocalDate(timeMs, period.timeZone);
  const elapsedWeekCount = Math.max(
    0,
    moment.utc(today).diff(moment.utc(schedule.date), "weeks"),
  );
  return {
    ...schedule,
    date: addDays(schedule.date, (elapsedWeekCount + 1) * DAYS_PER_WEEK),
  };
}
