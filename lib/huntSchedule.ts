import {
  addDays,
  DATE_FORMAT,
  DAYS_PER_WEEK,
  getLocalDate,
  TIME_FORMAT,
} from "./calendar";
import { HOUR_MS, MINUTE_MS, moment } from "./time";

const DEFAULT_START_TIME = "08:30";
const DEFAULT_END_TIME = "17:00";
const SAME_DAY_CUTOFF_TIME = "16:00";
const START_TIME_STEP_MS = 30 * MINUTE_MS;
const MIN_DEFAULT_DURATION_MS = 3 * HOUR_MS;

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

/** Moves the start of `schedule` to the next START_TIME_STEP_MS after `timeMs`, and its end if necessary. */
function postponeSchedule(
  schedule: HuntSchedule,
  timeMs: number,
): HuntSchedule {
  const startMs = Math.ceil(timeMs / START_TIME_STEP_MS) * START_TIME_STEP_MS;
  const endMs = Math.max(
    Date.parse(convertScheduleToPeriod(schedule).endsAt),
    startMs + MIN_DEFAULT_DURATION_MS,
  );
  return convertPeriodToSchedule({
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
    timeZone: schedule.timeZone,
  });
}

/** Uses `date` if it is valid. Otherwise today, or tomorrow from SAME_DAY_CUTOFF_TIME. Today's start is never before `timeMs`. */
export function getDefaultSchedule(
  date: string | undefined,
  timeMs: number,
): HuntSchedule {
  const today = getLocalDate(timeMs);
  const localTime = moment(timeMs).format(TIME_FORMAT);
  const schedule = {
    date:
      date && moment(date, DATE_FORMAT, true).isValid()
        ? date
        : addDays(today, localTime >= SAME_DAY_CUTOFF_TIME ? 1 : 0),
    startTime: DEFAULT_START_TIME,
    endTime: DEFAULT_END_TIME,
    endsNextDay: false,
    timeZone: moment.tz.guess(),
  };
  return schedule.date === today && localTime >= DEFAULT_START_TIME
    ? postponeSchedule(schedule, timeMs)
    : schedule;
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
