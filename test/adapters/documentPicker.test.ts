import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { createDocumentPicker } from "@/services/device/adapters/documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
});

test("pickDocument requests a cached copy of a file of any type", async () => {
  await createDocumentPicker().pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: "*/*",
    copyToCacheDirectory: true,
  });
});

test("pickDocument resolves to null when the user cancels", async () => {
  expect(await createDocumentPicker().pickDocument()).toBeNull();
});

test("pickDocument reports the original name and the size of the copy", async () => {
  const copy = new File(Paths.cache, "1234.gpx");
  copy.write("<gpx/>");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "Bois.gpx", uri: copy.uri, lastModified: 0 }],
  });

  expect(await createDocumentPicker().pickDocument()).toMatchObject({
    fileName: "Bois.gpx",
    byteCount: 6,
  });
});
