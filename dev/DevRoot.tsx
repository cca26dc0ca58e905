import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppRoot } from "@/components/AppRoot";
import type { Services } from "@/services/services";

import { AccountChooser } from "./testLogin/AccountChooser";

export function DevRoot({ services }: { services: Services }): ReactNode {
  return (
    <SafeAreaProvider>
      <AppRoot services={services} />
      <AccountChooser />
    </SafeAreaProvider>
  );
}
