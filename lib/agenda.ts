import { getLocalDate, getMonth } from "./calendar";
import {
  getHuntPhase,
  type HuntPhase,
  type HuntTimes,
  isOpenPhase,
  type Participation,
} from "./huntTiming";

const LATER_PREVIEW_COUNT = 3;

/** A hunt day with what the agenda sorts it by. */
export interface AgendaEntry<HuntDay> {
  huntDay: HuntDay;
  date: string;
  phase: HuntPhase;
  isPast: boolean;
  needsAnswer: boolean;
}

export type AgendaHeading = "later" | "earlier";

export function createAgendaEntry<
  HuntDay extends HuntTimes & Participation & { timeZone: string },
>(huntDay: HuntDay, timeMs: number): AgendaEntry<HuntDay> {
  const date = getLocalDate(huntDay.startsAt, huntDay.timeZone);
  const phase = getHuntPhase(huntDay, timeMs);
  return {
    huntDay,
    date,
    isPast:
      date < getLocalDate(timeMs, huntDay.timeZone) && !isOpenPhase(phase),
    needsAnswer: huntDay.ownStatus === "invited" && isOpenPhase(phase),
    phase,
  };
}

/** Lists `month`. The current one also previews later months, so that no invitation goes unnoticed. */
export function getMonthItems<HuntDay>(
  entries: AgendaEntry<HuntDay>[],
  month: string,
  today: string,
): (AgendaEntry<HuntDay> | AgendaHeading)[] {
  const monthEntries = entries.filter(({ date }) => getMonth(date) === month);
  if (month !== getMonth(today)) {
    return monthEntries;
  }
  const pastEntries = monthEntries.filter(({ isPast }) => isPast).reverse();
  const laterEntries = entries
    .filter(({ date }) => getMonth(date) > month)
    .filter(
      ({ needsAnswer }, index) => needsAnswer || index < LATER_PREVIEW_COUNT,
    );
  return [
    ...monthEntries.filter(({ isPast }) => !isPast),
    ...(laterEntries.length > 0 ? ["later" as const, ...laterEntries] : []),
    ...(pastEntries.length > 0 ? ["earlier" as const, ...pastEntries] : []),
  ];
}
