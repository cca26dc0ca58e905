import type { ReactNode } from "react";

import { getEditValues } from "@/components/hunts/form/defaultValues";
import { HuntDayForm } from "@/components/hunts/form/HuntDayForm";
import { HuntDayFallback } from "@/components/hunts/HuntDayFallback";
import { useRouteHuntDay } from "@/hooks/hunts/useRouteHuntDay";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import { updateHuntDay } from "@/services/operations/huntDays";

export default function EditHuntDayScreen(): ReactNode {
  const session = useSession();
  const { huntDay, loadState } = useRouteHuntDay();
  if (huntDay?.ownStatus !== "organiser") {
    return <HuntDayFallback loadState={loadState} />;
  }

  return (
    <HuntDayForm
      mode="edit"
      sourceId={huntDay.id}
      defaultValues={getEditValues(huntDay)}
      onSubmit={(input) => {
        updateHuntDay(session, huntDay.id, input);
        navigateBack();
      }}
    />
  );
}
