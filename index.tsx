import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/AppRoot";
import { createDeviceAdapters } from "@/services/device/adapters";
import { readAppConfiguration } from "@/services/device/configuration";
import { defineLocationTask } from "@/services/live/defineLocationTask";
import { createServices } from "@/services/services";
import { restoreLanguage } from "@/stores/settingsStore";

// At module scope, because the system also starts the app without any screen, to deliver positions.
const services = createServices(createDeviceAdapters(readAppConfiguration()));
defineLocationTask(services, restoreLanguage);

registerRootComponent(() => <AppRoot services={services} />);
