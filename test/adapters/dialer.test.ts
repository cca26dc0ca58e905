import { Linking } from "react-native";

import { createDialer } from "@/services/device/adapters/dialer";

test("startCall opens a tel: URL", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);

  await createDialer().startCall("112");

  expect(openUrl).toHaveBeenCalledWith("tel:112");
});
