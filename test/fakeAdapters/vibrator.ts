export function createFakeVibrator() {
  const vibrator = {
    isVibrating: false,
    setVibrating(shouldVibrate: boolean) {
      vibrator.isVibrating = shouldVibrate;
    },
  };
  return vibrator;
}
