import type { ReactNode } from "react";

import { RosterGate } from "@/components/rosters/RosterGate";
import { StandPlanScreen } from "@/components/rosters/stands/StandPlanScreen";

export default function StandPlanRoute(): ReactNode {
  return (
    <RosterGate renderScreen={(props) => <StandPlanScreen {...props} />} />
  );
}
