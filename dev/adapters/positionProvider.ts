import { writePreviewSetting } from "@/dev/previewSettings";
import {
  readSimulatedPermission,
  watchSimulatedPosition,
} from "@/dev/simulatedGps";
import type { PositionProvider } from "@/services/device/interfaces/positionProvider";

export function createPositionProvider(): PositionProvider {
  return {
    getPermission: async () => readSimulatedPermission(),
    async requestPermission() {
      if (readSimulatedPermission() === "undetermined") {
        writePreviewSetting("locationPermission", "granted");
      }
      return readSimulatedPermission();
    },
    watchPosition: watchSimulatedPosition,
  };
}
