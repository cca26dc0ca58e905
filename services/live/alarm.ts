import { formatAlertTime } from "@/lib/emergency";
import { SECOND_MS } from "@/lib/time";
import { i18next } from "@/locales";
import type { Database } from "@/services/database/database";
import { createLiveQuery } from "@/services/database/liveQuery";
import { getUnacknowledgedAlerts } from "@/services/database/queries/emergencyAlerts";
import type { EmergencyAlert } from "@/services/database/schema/alerts";
import { watchLiveQuery } from "@/services/database/watchLiveQuery";
import type { Session } from "@/services/session";

const MIN_REMINDER_INTERVAL_MS = 25 * SECOND_MS;

/** Signals the unacknowledged alerts: by vibration in the foreground, by a notification in the background. */
export interface Alarm {
  /** Returns the function that stops it. */
  watchAlerts(): () => void;
  /** Never rejects. The location task calls it to repeat the notification, since it has no timer on Android. */
  updateSignals(): Promise<void>;
}

function formatNotificationBody(
  alerts: EmergencyAlert[],
  currentTimeMs: number,
): string {
  const locale = i18next.language === "en" ? "en" : "fr";
  return alerts
    .map(({ senderName, createdAt }) =>
      i18next.t("alerts.raisedBy", {
        name: senderName,
        time: formatAlertTime(createdAt, currentTimeMs, locale),
      }),
    )
    .join("\n");
}

export function createAlarm(
  database: Database,
  getSession: () => Session,
): Alarm {
  const unacknowledgedAlerts = createLiveQuery(database, () =>
    getUnacknowledgedAlerts(database),
  );
  let lastNotification: { body: string; shownAtMs: number } | null = null;
  let isStarted = false;

  async function showNotificationIfDue(
    alerts: EmergencyAlert[],
  ): Promise<void> {
    const { adapters, clock } = getSession();
    const timeMs = clock.getTimeMs();
    const body = formatNotificationBody(alerts, timeMs);
    if (
      lastNotification?.body === body &&
      timeMs - lastNotification.shownAtMs < MIN_REMINDER_INTERVAL_MS
    ) {
      return;
    }
    lastNotification = { body, shownAtMs: timeMs };
    await adapters.alertNotifier.showNotification({
      title: i18next.t("alerts.instruction"),
      body,
    });
  }

  async function updateSignals(): Promise<void> {
    const { adapters, connectivity } = getSession();
    const { isForeground } = connectivity.getState();
    try {
      const alerts = isStarted ? unacknowledgedAlerts.getSnapshot() : [];
      adapters.vibrator.setVibrating(alerts.length > 0 && isForeground);
      if (alerts.length > 0 && !isForeground) {
        await showNotificationIfDue(alerts);
      } else {
        lastNotification = null;
        await adapters.alertNotifier.dismissNotification();
      }
    } catch (error) {
      adapters.crashReporter.reportError(error);
    }
  }

  function watchAlerts(): () => void {
    isStarted = true;
    const unwatchAlerts = watchLiveQuery(unacknowledgedAlerts, updateSignals);
    const unwatchForeground = getSession().connectivity.subscribe(
      (state, previousState) => {
        if (state.isForeground !== previousState.isForeground) {
          void updateSignals();
        }
      },
    );
    void updateSignals();

    return () => {
      isStarted = false;
      unwatchAlerts();
      unwatchForeground();
      void updateSignals();
    };
  }

  return { watchAlerts, updateSignals };
}
