import type { ReactNode } from "react";

import { BriefingForm } from "@/components/rosters/briefing/BriefingForm";
import { RosterGate } from "@/components/rosters/RosterGate";

export default function EditBriefingRoute(): ReactNode {
  return (
    <RosterGate
      isOrganiserOnly
      renderScreen={({ huntDay }) => <BriefingForm huntDayId={huntDay.id} />}
    />
  );
}
