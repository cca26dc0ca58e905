export interface Vibrator {
  /** Starts or stops a pattern that repeats without end. Does nothing if the state is unchanged. */
  setVibrating(shouldVibrate: boolean): void;
}
