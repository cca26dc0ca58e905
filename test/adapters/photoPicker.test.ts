import { ImageManipulator } from "expo-image-manipulator";
import { requestCameraPermissionsAsync } from "expo-image-picker";

import { createPhotoPicker } from "@/services/device/adapters/photoPicker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

test.each([
  { width: 4000, height: 3000, expectedResizes: [[{ width: 1600 }]] },
  { width: 3000, height: 4000, expectedResizes: [[{ height: 1600 }]] },
  { width: 800, height: 600, expectedResizes: [] },
])(
  "limits the long edge of a $width × $height photo",
  async ({ width, height, expectedResizes }) => {
    const image = {
      saveAsync: async () => ({ uri: "file:///cache/a.jpg" }),
      release: jest.fn(),
    };
    const context = {
      resize: jest.fn(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    await createPhotoPicker().encodeJpeg(
      { uri: "file:///a.heic", width, height },
      { maxEdgePx: 1600, quality: 0.8 },
    );

    expect(context.resize.mock.calls).toEqual(expectedResizes);
  },
);

test("reports a denied camera permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createPhotoPicker().pickPhotos("camera", 1)).toBe("denied");
});
