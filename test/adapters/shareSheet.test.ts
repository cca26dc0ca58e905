import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createShareSheet } from "@/services/device/adapters/shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("shareFile passes expo-sharing a local file with the content", async () => {
  await createShareSheet().shareFile({
    fileName: "Étang.csv",
    mimeType: "text/csv",
    content: "Espèce",
  });

  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe("Espèce");
});
