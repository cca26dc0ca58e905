import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { DevRoot } from "@/dev/DevRoot";
import { getDevApiUrl } from "@/dev/getDevApiUrl";
import { createTestLogin } from "@/dev/testLogin/testLogin";
import { createDeviceAdapters } from "@/services/device/adapters";
import { readAppConfiguration } from "@/services/device/configuration";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { createServices } from "@/services/services";
import { restoreLanguage } from "@/stores/settingsStore";

// The API runs on the computer that serves this bundle.
const apiUrl = getDevApiUrl(
  new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
);
const services = createServices({
  ...createDeviceAdapters({ ...readAppConfiguration(), apiUrl }),
  identityProvider: createTestLogin(apiUrl),
});
defineLocationTask(services, restoreLanguage);

registerRootComponent(() => <DevRoot services={services} />);
