import { SECOND_MS } from "@/lib/time";
import type { ApiSchemas } from "@/services/api/types";
import type { Session } from "@/services/session";
import { alertsPull } from "@/services/sync/features/alerts";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import type { Pull } from "@/services/sync/types";

import { createHuntPulls } from "./huntPulls";

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * SECOND_MS;

type HuntRevision = ApiSchemas["HuntRevision"];

interface Room {
  isJoined: boolean;
  /** Each change up to this revision is stored, or is covered by a pull that is retried until it succeeds. */
  revision: number;
  pulls: Pull[];
  unwatchFunctions: (() => void)[];
}

/** Keeps the socket in the rooms of the active hunts, and pulls what it has missed. */
export interface HuntConnection {
  /** Joins the rooms of `huntDayIds` that are not joined yet, and leaves every other. */
  updateRooms(huntDayIds: string[]): void;
  /** Records that the socket has lost its rooms. */
  handleDisconnect(): void;
  /** Records that the server has removed the socket from the room of `huntDayId`. */
  handleEviction(huntDayId: string): void;
  /** Whether a joined room runs `pull` whenever its data changes, so that nothing else needs to. */
  isCoveredByRoom(pull: Pull): boolean;
  /** Pulls the hunts that receive no event, on a network that carries requests but no socket. */
  pullUnjoinedHunts(): void;
  /** Pulls if the hunt has changes up to `revision` that the phone lacks. */
  pullIfBehind(huntRevision: HuntRevision): void;
  /** The same, for an event that carried the change of its own `revision`. */
  recordStoredChange(huntRevision: HuntRevision): void;
}

export function createHuntConnection(
  getSession: () => Session,
): HuntConnection {
  const rooms = new Map<string, Room>();

  function runPulls(room: Room): void {
    room.pulls.forEach((pull) => void getSession().pulls.runPull(pull));
  }

  /** Runs the history pull, since positions do not increment the revision, and any pull that has yet to succeed. */
  function pullUnchangedHunt(huntDayId: string, room: Room): void {
    const { outcomes, runPull } = getSession().pulls;
    const historyKey = createHistoryPull(huntDayId).key;
    room.pulls
      .filter(
        ({ key }) =>
          key === historyKey || outcomes.getState()[key] !== "complete",
      )
      .forEach((pull) => void runPull(pull));
  }

  function openRoom(huntDayId: string): Room {
    const pulls = createHuntPulls(huntDayId);
    const unwatchFunctions = pulls.map(getSession().pulls.watchPull);
    const room = { isJoined: false, revision: 0, pulls, unwatchFunctions };
    rooms.set(huntDayId, room);
    return room;
  }

  function closeRoom(huntDayId: string, room: Room): void {
    rooms.delete(huntDayId);
    room.unwatchFunctions.forEach((unwatchPull) => unwatchPull());
    if (room.isJoined) {
      getSession().socket.emit("hunt:leave", { huntDayId });
    }
  }

  async function joinRoom(huntDayId: string, room: Room): Promise<void> {
    room.isJoined = true;
    const response = await getSession()
      .socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck("hunt:join", { huntDayId })
      .catch(() => null);
    if (response === null || "code" in response) {
      room.isJoined = false;
      return;
    }
    if (response.revision > room.revision) {
      room.revision = response.revision;
      runPulls(room);
    } else {
      pullUnchangedHunt(huntDayId, room);
    }
  }

  function pullIfBehind({ huntDayId, revision }: HuntRevision): void {
    const room = rooms.get(huntDayId);
    // In the background nothing is displayed, and the return to the foreground joins the room again.
    const { isForeground } = getSession().connectivity.getState();
    if (room && revision > room.revision && isForeground) {
      room.revision = revision;
      runPulls(room);
    }
  }

  return {
    updateRooms(huntDayIds) {
      for (const [huntDayId, room] of rooms) {
        if (!huntDayIds.includes(huntDayId)) {
          closeRoom(huntDayId, room);
        }
      }
      for (const huntDayId of huntDayIds) {
        const room = rooms.get(huntDayId) ?? openRoom(huntDayId);
        if (!room.isJoined && getSession().socket.connected) {
          void joinRoom(huntDayId, room);
        }
      }
    },
    handleDisconnect() {
      for (const room of rooms.values()) {
        room.isJoined = false;
      }
    },
    handleEviction(huntDayId) {
      const room = rooms.get(huntDayId);
      if (room) {
        room.isJoined = false;
      }
    },
    // alertsPull also returns the alerts of the hunts that have no room.
    isCoveredByRoom: ({ key }) =>
      key !== alertsPull.key &&
      [...rooms.values()].some(
        (room) => room.isJoined && room.pulls.some((pull) => pull.key === key),
      ),
    pullUnjoinedHunts() {
      if (getSession().connectivity.getState().isForeground) {
        [...rooms.values()].filter((room) => !room.isJoined).forEach(runPulls);
      }
    },
    pullIfBehind,
    recordStoredChange(huntRevision) {
      const room = rooms.get(huntRevision.huntDayId);
      if (room && huntRevision.revision === room.revision + 1) {
        room.revision = huntRevision.revision;
      }
      pullIfBehind(huntRevision);
    },
  };
}
