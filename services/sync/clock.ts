import type { ResponseTiming } from "@/services/api/authenticatedClient";
import type { Database } from "@/services/database/database";
import {
  getClockOffsetMs,
  storeClockOffset,
} from "@/services/database/queries/clockOffsets";

/** The device clock, corrected by the server's responses. Every stored or sent timestamp comes from it. */
export interface Clock {
  getTimeMs(): number;
  getTimestamp(): string;
  /** Converts a time that the device measured, such as a position fix's. */
  convertDeviceTimeMs(deviceTimeMs: number): number;
  /** Returns the current timestamp, or the millisecond after `previousTimestamp` if that is later. */
  getTimestampAfter(previousTimestamp: string): string;
  correctOffset(timing: ResponseTiming): void;
}

export function createClock(database: Database): Clock {
  let offsetMs = getClockOffsetMs(database);
  const getTimeMs = (): number => Date.now() + offsetMs;

  return {
    getTimeMs,
    getTimestamp: () => new Date(getTimeMs()).toISOString(),
    convertDeviceTimeMs: (deviceTimeMs) => deviceTimeMs + offsetMs,
    getTimestampAfter: (previousTimestamp) =>
      new Date(
        Math.max(getTimeMs(), Date.parse(previousTimestamp) + 1),
      ).toISOString(),
    correctOffset({ serverTimeMs, sentAtMs, receivedAtMs }) {
      // The server read its clock between sentAtMs and receivedAtMs, so a slow response keeps a valid offset.
      const minOffsetMs = serverTimeMs - receivedAtMs;
      const maxOffsetMs = serverTimeMs - sentAtMs;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        offsetMs = minOffsetMs;
        storeClockOffset(database, offsetMs);
      }
    },
  };
}
