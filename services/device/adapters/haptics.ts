import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Haptics } from "@/services/device/interfaces/haptics";

export function createHaptics(): Haptics {
  return { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };
}
