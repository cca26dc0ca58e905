import { getLocalDate } from "@/lib/calendar";
import type { Instant } from "@/lib/time";

const FIRST_MONTH_NUMBER = 7;

/** A season runs from 1 July to 30 June, and is identified by the year in which it starts. */
export function getSeasonYear(instant: Instant, timeZone: string): number {
  const [year, monthNumber] = getLocalDate(instant, timeZone)
    .split("-")
    .map(Number);
  return monthNumber >= FIRST_MONTH_NUMBER ? year : year - 1;
}

/** "2026-2027". */
export function formatSeason(seasonYear: number): string {
  return `${seasonYear}-${seasonYear + 1}`;
}
