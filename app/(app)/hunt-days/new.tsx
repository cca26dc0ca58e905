import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { getCreationValues } from "@/components/hunts/form/defaultValues";
import { HuntDayForm } from "@/components/hunts/form/HuntDayForm";
import { useSession } from "@/hooks/useSession";
import { createHuntDay } from "@/services/operations/huntDays";

export default function NewHuntDayScreen(): ReactNode {
  const session = useSession();
  const params = useLocalSearchParams<{ groupId?: string; date?: string }>();
  const defaultValues = getCreationValues(session, params);
  return (
    <HuntDayForm
      mode="create"
      sourceId={params.groupId}
      defaultValues={defaultValues}
      selectedDate={params.date && defaultValues.schedule.date}
      onSubmit={(input, invitees) => {
        const huntDayId = createHuntDay(session, input, invitees);
        router.replace(`/hunt-days/${huntDayId}`);
      }}
    />
  );
}
