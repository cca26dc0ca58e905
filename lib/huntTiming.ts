import { HOUR_MS } from "./time";

const START_WINDOW_LEAD_TIME_MS = 2 * HOUR_MS;
const MAX_LIVE_DURATION_MS = 12 * HOUR_MS;

export interface HuntTimes {
  state: "scheduled" | "live" | "ended" | "cancelled";
  startsAt: string;
  endsAt: string;
  liveStartedAt: string | null;
}

export interface Participation {
  ownStatus: string | null;
}

/** startable: within the start window. over: ended, past its live deadline, or never started. */
export type HuntPhase =
  "upcoming" | "startable" | "live" | "over" | "cancelled";

/** Whether the signed-in user organises the hunt day or has accepted its invitation. */
export function isParticipant({ ownStatus }: Participation): boolean {
  return ownStatus === "organiser" || ownStatus === "accepted";
}

/** Whether the signed-in user may see the territory's name, the notes and the invitees. */
export function canViewHuntDetails({ ownStatus }: Participation): boolean {
  return ownStatus !== null && ownStatus !== "requested";
}

/** The start window closes at `endsAt`. */
export function getStartWindowOpeningMs({
  startsAt,
}: Pick<HuntTimes, "startsAt">): number {
  return Date.parse(startsAt) - START_WINDOW_LEAD_TIME_MS;
}

/** Returns when position sharing stops. It counts from `openedAtMs` if this phone does not know `liveStartedAt`. */
export function getLiveDeadlineMs(
  { liveStartedAt }: Pick<HuntTimes, "liveStartedAt">,
  openedAtMs: number,
): number {
  return (
    (liveStartedAt ? Date.parse(liveStartedAt) : openedAtMs) +
    MAX_LIVE_DURATION_MS
  );
}

export function getHuntPhase(huntDay: HuntTimes, timeMs: number): HuntPhase {
  switch (huntDay.state) {
    case "cancelled":
      return "cancelled";
    case "ended":
      return "over";
    case "live":
      return timeMs > getLiveDeadlineMs(huntDay, timeMs) ? "over" : "live";
    case "scheduled":
      if (timeMs > Date.parse(huntDay.endsAt)) {
        return "over";
      }
      return timeMs < getStartWindowOpeningMs(huntDay)
        ? "upcoming"
        : "startable";
  }
}

/** Whether the hunt day and its invitations can still change. */
export function isOpenPhase(phase: HuntPhase): boolean {
  return phase !== "over" && phase !== "cancelled";
}

export function canManageInvitees(
  { ownStatus }: Participation,
  phase: HuntPhase,
): boolean {
  return ownStatus === "organiser" && isOpenPhase(phase);
}

/** An invitee with no network cannot learn of the start, so they may open live mode throughout the start window. */
export function canOpenLiveMode(
  huntDay: Participation,
  phase: HuntPhase,
  isOffline: boolean,
): boolean {
  if (phase === "live") {
    return isParticipant(huntDay);
  }
  return phase === "startable" && isOffline && huntDay.ownStatus === "accepted";
}
