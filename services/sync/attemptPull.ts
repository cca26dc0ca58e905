import { HttpStatusCode } from "axios";

import { reportFailure } from "@/services/api/errors";
import { markPullCompleted } from "@/services/database/queries/completedPulls";
import { getOutboxKeys } from "@/services/database/queries/outboxItems";
import type { Session } from "@/services/session";

import { createPullGuard, type ItemKeys, type PullGuard } from "./pullGuard";
import type { Pull } from "./types";

/** incomplete: stored except for protected rows. unavailable: the server answered 403 or 404. */
export type PullOutcome =
  "complete" | "incomplete" | "offline" | "error" | "unavailable";

function handleUnavailableData(
  session: Session,
  pull: Pull,
  createGuard: () => PullGuard,
): PullOutcome {
  try {
    session.database.runTransaction(() =>
      pull.deleteUnavailableData?.(session, createGuard()),
    );
    return "unavailable";
  } catch (error) {
    session.adapters.crashReporter.reportError(error);
    return "error";
  }
}

/** Runs `pull` once, and never rejects. `protectedKeys` grows during the request with the writes that the server confirms or broadcasts. */
export async function attemptPull(
  session: Session,
  pull: Pull,
  protectedKeys: ItemKeys[],
): Promise<PullOutcome> {
  const { database } = session;
  const createGuard = (): PullGuard =>
    createPullGuard([...getOutboxKeys(database), ...protectedKeys]);

  try {
    const data = await pull.fetchData(session);
    const guard = createGuard();
    database.runTransaction(() => {
      pull.storeData(session, data, guard);
      markPullCompleted(database, pull.key);
    });
    return guard.hasSkippedRows() ? "incomplete" : "complete";
  } catch (error) {
    const { kind, status } = reportFailure(
      session.adapters.crashReporter,
      error,
    );
    if (
      status === HttpStatusCode.NotFound ||
      status === HttpStatusCode.Forbidden
    ) {
      return handleUnavailableData(session, pull, createGuard);
    }
    return kind === "unreachable" ? "offline" : "error";
  }
}
