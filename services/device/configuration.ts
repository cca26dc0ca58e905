import Constants from "expo-constants";

/** The `extra` section of app.config.ts. An empty string means that the setting is absent. */
export interface AppConfiguration {
  apiUrl: string;
  googleIosClientId: string;
  googleAndroidClientId: string;
  mapboxAccessToken: string;
  sentryDsn: string;
  contactEmail: string;
}

export function readAppConfiguration(): AppConfiguration {
  return Constants.expoConfig?.extra as AppConfiguration;
}
