import type { ReactNode } from "react";

import { RollCallScreen } from "@/components/rosters/rollCall/RollCallScreen";
import { RosterGate } from "@/components/rosters/RosterGate";

export default function RollCallRoute(): ReactNode {
  return <RosterGate renderScreen={(props) => <RollCallScreen {...props} />} />;
}
