import AsyncStorage from "@react-native-async-storage/async-storage";

import { alerts } from "@/locales/en";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { restoreLanguage } from "@/stores/settingsStore";
import { createAlert } from "@/test/support/api/alerts";
import { createSharingPhone } from "@/test/support/liveHunt";
import { advanceTime } from "@/test/support/phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "fr" }],
}));

test("the location task notifies in the stored language when no screen has loaded the settings", async () => {
  await AsyncStorage.setItem(
    "layon.settings",
    JSON.stringify({ state: { locale: "en" } }),
  );
  const { phone, organiser, huntDayId, deliverPositions } =
    await createSharingPhone();
  defineLocationTask(phone.services, restoreLanguage);
  phone.adapters.deviceMonitor.setForeground(false);
  await advanceTime();
  await createAlert(organiser, huntDayId);

  await deliverPositions(1);

  expect(phone.adapters.alertNotifier.shownNotifications).toMatchObject([
    { title: alerts.instruction },
  ]);
});
