import { createStore, type StoreApi } from "zustand/vanilla";

import { SECOND_MS } from "@/lib/time";
import type { Session } from "@/services/session";

import { attemptPull, type PullOutcome } from "./attemptPull";
import type { ItemKeys } from "./pullGuard";
import type { Pull } from "./types";

const RETRY_DELAY_MS = 20 * SECOND_MS;

export interface PullRunner {
  /** The last outcome of each pull, by key. */
  outcomes: StoreApi<Partial<Record<string, PullOutcome>>>;
  /** Never rejects. If the pull is already running, it runs once more afterwards. */
  runPull(pull: Pull): Promise<PullOutcome>;
  /** Adds `pull` to those of runWatchedPulls, which are also retried after a failure. Returns the inverse function. */
  watchPull(pull: Pull): () => void;
  runWatchedPulls(shouldRun?: (pull: Pull) => boolean): Promise<void>;
  /** Runs again the pulls that skipped a protected row. */
  runIncompletePulls(): void;
  /** Keeps the running pulls from undoing a confirmed or received write, which their responses may predate. */
  protectFromRunningPulls(keys: ItemKeys): void;
  stopPulls(): void;
}

export function createPullRunner(getSession: () => Session): PullRunner {
  const outcomes: PullRunner["outcomes"] = createStore(() => ({}));
  const runningPulls = new Map<string, Promise<PullOutcome>>();
  const repeatedKeys = new Set<string>();
  const protectedKeyLists = new Set<ItemKeys[]>();
  const incompletePulls = new Map<string, Pull>();
  const watchedPulls: Pull[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function hasFailed(pull: Pull): boolean {
    const outcome = outcomes.getState()[pull.key];
    return outcome === "offline" || outcome === "error";
  }

  function retryFailedPulls(): void {
    retryTimer = undefined;
    void runDistinctPulls(watchedPulls.filter(hasFailed));
  }

  async function repeatUntilCurrent(pull: Pull): Promise<PullOutcome> {
    const protectedKeys: ItemKeys[] = [];
    protectedKeyLists.add(protectedKeys);
    incompletePulls.delete(pull.key);
    const outcome = await attemptPull(getSession(), pull, protectedKeys);
    protectedKeyLists.delete(protectedKeys);
    runningPulls.delete(pull.key);
    outcomes.setState({ [pull.key]: outcome });

    if (outcome === "incomplete") {
      incompletePulls.set(pull.key, pull);
    }
    if (hasFailed(pull) && !isStopped) {
      retryTimer ??= setTimeout(retryFailedPulls, RETRY_DELAY_MS);
    }
    const isOutdated =
      outcome === "incomplete" &&
      protectedKeys.length > 0 &&
      !getSession().sender.isSending();
    return repeatedKeys.delete(pull.key) || isOutdated
      ? runPull(pull)
      : outcome;
  }

  async function runPull(pull: Pull): Promise<PullOutcome> {
    if (
      isStopped ||
      getSession().connectivity.getState().isConnected === false
    ) {
      outcomes.setState({ [pull.key]: "offline" });
      return "offline";
    }
    const runningPull = runningPulls.get(pull.key);
    if (runningPull) {
      repeatedKeys.add(pull.key);
      return runningPull;
    }
    const completion = repeatUntilCurrent(pull);
    runningPulls.set(pull.key, completion);
    return completion;
  }

  async function runDistinctPulls(pulls: Pull[]): Promise<void> {
    const pullsByKey = new Map(pulls.map((pull) => [pull.key, pull]));
    await Promise.all([...pullsByKey.values()].map(runPull));
  }

  return {
    outcomes,
    runPull,
    watchPull(pull) {
      watchedPulls.push(pull);
      return () => void watchedPulls.splice(watchedPulls.indexOf(pull), 1);
    },
    runWatchedPulls: (shouldRun = () => true) =>
      runDistinctPulls(watchedPulls.filter(shouldRun)),
    runIncompletePulls: () =>
      void runDistinctPulls([...incompletePulls.values()]),
    protectFromRunningPulls: (keys) =>
      protectedKeyLists.forEach((protectedKeys) => protectedKeys.push(keys)),
    stopPulls() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
