import type { Vibrator } from "@/services/device/interfaces/vibrator";

export function createVibrator(): Vibrator {
  return {
    setVibrating(shouldVibrate) {
      document.body.toggleAttribute("data-vibrating", shouldVibrate);
    },
  };
}
