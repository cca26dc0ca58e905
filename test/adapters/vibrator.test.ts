import { Vibration } from "react-native";

import { createVibrator } from "@/services/device/adapters/vibrator";

test("setVibrating starts one repeating pattern", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation();
  const vibrator = createVibrator();

  vibrator.setVibrating(true);
  vibrator.setVibrating(true);

  expect(vibrate.mock.calls).toEqual([[expect.any(Array), true]]);
});
