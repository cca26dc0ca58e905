import { Platform, Vibration } from "react-native";

import type { Vibrator } from "@/services/device/interfaces/vibrator";

// Android alternates pauses and vibrations. iOS reads the delays between vibrations of a fixed 400 ms.
const PATTERN_MS = Platform.OS === "ios" ? [0, 600] : [0, 900, 300];

export function createVibrator(): Vibrator {
  let isVibrating = false;

  return {
    setVibrating(shouldVibrate) {
      if (shouldVibrate === isVibrating) {
        return;
      }
      isVibrating = shouldVibrate;
      if (shouldVibrate) {
        Vibration.vibrate(PATTERN_MS, true);
      } else {
        Vibration.cancel();
      }
    },
  };
}
