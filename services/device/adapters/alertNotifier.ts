import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18next } from "@/locales";
import type {
  AlertNotifier,
  NotificationPermission,
} from "@/services/device/interfaces/alertNotifier";
import { colors } from "@/theme";

const CHANNEL_ID = "emergency-alerts";
const NOTIFICATION_ID = "emergency-alert";
const VIBRATION_PATTERN_MS = [0, 900, 300, 900, 300, 900, 300, 900];

/** Creates Android's channel, which must exist before the permission prompt. Returns it with the user's settings. */
async function registerChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") {
    return null;
  }
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t("alerts.title"),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
    // Hunters mute the ringer, which leaves the alarm volume unchanged.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await registerChannel();
  const { granted, canAskAgain, ios } =
    await Notifications.getPermissionsAsync();
  if (!granted) {
    return canAskAgain ? "requestable" : "blocked";
  }
  // A notification that the user has made silent does not vibrate either.
  const isSilent = channel
    ? channel.importance < Notifications.AndroidImportance.DEFAULT
    : ios?.allowsSound === false;
  return isSilent ? "blocked" : "granted";
}

export function createAlertNotifier(): AlertNotifier {
  return {
    getPermission,
    async requestPermission() {
      await registerChannel();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return getPermission();
    },
    async showNotification({ title, body }) {
      await registerChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title,
          body,
          sound: true,
          color: colors.danger,
          priority: Notifications.AndroidNotificationPriority.MAX,
          interruptionLevel: "timeSensitive",
        },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissNotification: () =>
      Notifications.dismissNotificationAsync(NOTIFICATION_ID),
  };
}
