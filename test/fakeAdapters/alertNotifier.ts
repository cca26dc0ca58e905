import type { NotificationPermission } from "@/services/device/interfaces/alertNotifier";

export function createFakeAlertNotifier() {
  const notifier = {
    permission: "granted" as NotificationPermission,
    shownNotifications: [] as { title: string; body: string }[],
    isNotificationVisible: false,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === "requestable") {
        notifier.permission = "granted";
      }
      return notifier.permission;
    },
    async showNotification(content: { title: string; body: string }) {
      notifier.shownNotifications.push(content);
      notifier.isNotificationVisible = true;
    },
    async dismissNotification() {
      notifier.isNotificationVisible = false;
    },
  };
  return notifier;
}
