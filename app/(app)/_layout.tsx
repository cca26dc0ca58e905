import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SessionGate } from "@/components/accounts/SessionGate";

// A deep link opens its screen above the tabs.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  return (
    <SessionGate>
      <Stack screenOptions={{ headerShown: false }} />
    </SessionGate>
  );
}
