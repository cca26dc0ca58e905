import * as Location from "expo-location";

import { createPositionProvider } from "@/services/device/adapters/positionProvider";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  {
    response: { granted: true, ios: { accuracy: "full" } },
    expectedPermission: "granted",
  },
  {
    response: { granted: true, ios: { accuracy: "reduced" } },
    expectedPermission: "approximate",
  },
  {
    response: { granted: true, android: { accuracy: "coarse" } },
    expectedPermission: "approximate",
  },
  {
    response: { status: "undetermined", canAskAgain: true },
    expectedPermission: "undetermined",
  },
  {
    response: { status: "denied", canAskAgain: true },
    expectedPermission: "denied",
  },
  {
    response: { status: "denied", canAskAgain: false },
    expectedPermission: "blocked",
  },
])(
  "reads permission response %# as $expectedPermission",
  async ({ response, expectedPermission }) => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(response as never);

    expect(await createPositionProvider().getPermission()).toBe(
      expectedPermission,
    );
  },
);

test("watches at high accuracy with no distance filter", () => {
  jest
    .mocked(Location.watchPositionAsync)
    .mockResolvedValue({ remove: jest.fn() });

  createPositionProvider().watchPosition(jest.fn());

  expect(Location.watchPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
    }),
    expect.any(Function),
  );
});
