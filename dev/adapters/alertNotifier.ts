import { readPreviewSetting } from "@/dev/previewSettings";
import type {
  AlertNotifier,
  NotificationPermission,
} from "@/services/device/interfaces/alertNotifier";

async function getPermission(): Promise<NotificationPermission> {
  return (
    readPreviewSetting<NotificationPermission>("notificationPermission") ??
    "granted"
  );
}

export function createAlertNotifier(): AlertNotifier {
  return {
    getPermission,
    requestPermission: getPermission,
    async showNotification({ title, body }) {
      console.warn(`Simulated notification: ${title} ${body}`);
    },
    dismissNotification: () => Promise.resolve(),
  };
}
