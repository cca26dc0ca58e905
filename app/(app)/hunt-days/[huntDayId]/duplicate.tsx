import { router } from "expo-router";
import type { ReactNode } from "react";

import { getDuplicateValues } from "@/components/hunts/form/defaultValues";
import { HuntDayForm } from "@/components/hunts/form/HuntDayForm";
import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { useSession } from "@/hooks/useSession";
import { duplicateHuntDay } from "@/services/operations/rosters";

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
        const copyId = duplicateHuntDay(session, huntDay.id, input, invitees);
        router.replace(`/hunt-days/${copyId}`);
      }}
    />
  );
}
