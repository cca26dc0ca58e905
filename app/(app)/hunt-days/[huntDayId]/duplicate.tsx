import { router } from "expo-router";
import type { ReactNode } from "react";

import { getDuplicateValues } from "@/components/hunts/form/defaultValues";
import { HuntDayForm } from "@/components/hunts/form/HuntDayForm";
import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { useSession } from "@/hooks/useSession";
import { createHuntDay } from "@/services/operations/huntDays";

export default function DuplicateHuntDayScreen(): ReactNode {
  const session = useSession();
  const { huntDay, loadState } = useRouteHuntDay();
  if (huntDay?.ownStatus !== "organiser") {
    return <HuntDayFallback loadState={loadState} />;
  }

  return (
    <HuntDayForm
      mode="duplicate"
      sourceId={huntDay.id}
      defaultValues={getDuplicateValues(session, huntDay)}
      onSubmit={(input, invitees) => {
        const copyId = createHuntDay(session, input, invitees);
        router.replace(`/hunt-days/${copyId}`);
      }}
    />
  );
}
