import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { createLocationTask } from "@/services/device/adapters/locationTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

const locationTask = createLocationTask();

/** Defines the task, and returns the positions that its handler receives for `event`. */
async function runTask(event) {
  const handler = jest.fn();
  locationTask.defineTask(handler);
  await jest.mocked(TaskManager.defineTask).mock.lastCall[1](event);
  return handler.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("startUpdates asks for precise updates that continue while stationary", async () => {
  locationTask.defineTask(jest.fn());

  await locationTask.startUpdates({ title: "Title", body: "Body" });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(TaskManager.defineTask).mock.lastCall[0],
    {
      accuracy: Location.Accuracy.High,
      foregroundService: expect.objectContaining({
        notificationTitle: "Title",
        notificationBody: "Body",
      }),
      ...Platform.select({
        android: { timeInterval: 15_000, distanceInterval: 0 },
        ios: {
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          deferredUpdatesInterval: 15_000,
        },
      }),
    },
  );
});

test.each([
  { isStarted: true, expectedCallCount: 1 },
  { isStarted: false, expectedCallCount: 0 },
])(
  "stopUpdates with isStarted=$isStarted stops the task $expectedCallCount time",
  async ({ isStarted, expectedCallCount }) => {
    jest
      .mocked(Location.hasStartedLocationUpdatesAsync)
      .mockResolvedValue(isStarted);

    await locationTask.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(
      expectedCallCount,
    );
  },
);

test("the background permission is requested on iOS only", async () => {
  await locationTask.requestBackgroundPermission();

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test("the task converts each location to a position", async () => {
  const locations = [
    {
      coords: { latitude: 46.7, longitude: 5.6, accuracy: 8 },
      timestamp: 1000,
    },
  ];

  expect(await runTask({ data: { locations } })).toEqual([
    { lat: 46.7, lon: 5.6, accuracyM: 8, timestampMs: 1000 },
  ]);
});

test("an error event gives the handler no position", async () => {
  expect(
    await runTask({
      data: null,
      error: { code: 0, message: "kCLErrorDomain" },
    }),
  ).toEqual([]);
});
