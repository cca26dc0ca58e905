import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createAlertNotifier } from "@/services/device/adapters/alertNotifier";

jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: {},
  AndroidImportance: { LOW: 4, DEFAULT: 5, MAX: 7 },
  AndroidNotificationPriority: {},
  AndroidNotificationVisibility: {},
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

test("showNotification is immediate, and uses the emergency channel on Android", async () => {
  await createAlertNotifier().showNotification({
    title: "Title",
    body: "Body",
  });

  expect(
    jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0],
  ).toMatchObject({
    content: {
      title: "Title",
      sound: true,
      interruptionLevel: "timeSensitive",
    },
    trigger:
      Platform.OS === "android" ? { channelId: "emergency-alerts" } : null,
  });
});

test("getPermission returns blocked for notifications that the user has made silent", async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: true,
    ios: { allowsSound: false },
  });
  (Notifications.setNotificationChannelAsync as jest.Mock).mockResolvedValue({
    importance: Notifications.AndroidImportance.LOW,
  });

  expect(await createAlertNotifier().getPermission()).toBe("blocked");
});
