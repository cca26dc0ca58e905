import { useEffect, useState } from "react";

import { useSession } from "./useSession";

/** Returns the corrected time, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock, connectivity } = useSession();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = connectivity.subscribe((state, previousState) => {
      if (state.isForeground && !previousState.isForeground) {
        updateTime();
      }
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, connectivity, intervalMs]);

  return timeMs;
}
