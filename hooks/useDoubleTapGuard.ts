import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a function that runs `action` unless it has run one within DOUBLE_TAP_INTERVAL_MS.
 * Buttons share one guard when a press on one moves another under the finger.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastRunAtMs = useRef(0);
  return (action) => {
    if (Math.abs(Date.now() - lastRunAtMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastRunAtMs.current = Date.now();
      action();
    }
  };
}
