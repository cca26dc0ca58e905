import type { ReactNode } from "react";

import { BriefingScreen } from "@/components/rosters/briefing/BriefingScreen";
import { RosterGate } from "@/components/rosters/RosterGate";

export default function BriefingRoute(): ReactNode {
  return <RosterGate renderScreen={(props) => <BriefingScreen {...props} />} />;
}
