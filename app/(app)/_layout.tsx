import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SessionGate } from "@/components/accounts/SessionGate";
import { AlertOverlay } from "@/components/alerts/AlertOverlay";
import { usePendingTerritoryLink } from "@/hooks/territories/usePendingTerritoryLink";

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  usePendingTerritoryLink();
  return (
    <SessionGate>
      <Stack screenOptions={{ headerShown: false }} />
      <AlertOverlay />
    </SessionGate>
  );
}
