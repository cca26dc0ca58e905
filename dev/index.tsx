import "./preview.css";

import { registerRootComponent } from "expo";

import { defineLocationTask } from "@/services/live/defineLocationTask";
import { createServices } from "@/services/services";

import { createBrowserAdapters } from "./adapters";
import { DevRoot } from "./DevRoot";
import { getDevApiUrl } from "./getDevApiUrl";
import { readPreviewSetting } from "./previewSettings";

const services = createServices(
  createBrowserAdapters({
    apiUrl: readPreviewSetting<string>("apiUrl") ?? getDevApiUrl("127.0.0.1"),
    googleIosClientId: "",
    googleAndroidClientId: "",
    mapboxAccessToken: "",
    sentryDsn: "",
    contactEmail: "contact@example.org",
  }),
);
defineLocationTask(services);

registerRootComponent(() => <DevRoot services={services} />);
