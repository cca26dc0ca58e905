import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";

import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/services";

const routeContext = require.context("../app", true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** The app under any entry point. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
