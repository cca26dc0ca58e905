import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { AnswerButtons } from "@/components/common/AnswerButtons";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import type { HuntDay } from "@/services/database/schema/hunts";
import { getInvitees } from "@/services/database/queries/invitations";
import {
  inviteHunters,
  removeInvitation,
} from "@/services/operations/invitations";

// The card is not virtualised. Further requests appear as these are answered.
const MAX_VISIBLE_COUNT = 20;

export function ParticipationRequests({
  huntDay,
}: {
  huntDay: HuntDay;
}): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const requesters = useDatabaseQuery(getInvitees, huntDay.id).filter(
    ({ status }) => status === "requested",
  );
  if (requesters.length === 0) {
    return null;
  }

  return (
    <Card>
      <AppText role="heading" variant="header">
        {t("hunts.requests.title", { count: requesters.length })}
      </AppText>
      {requesters.slice(0, MAX_VISIBLE_COUNT).map((requester) => (
        <View key={requester.id}>
          <ListRow
            title={requester.displayName}
            leading={<Avatar user={requester} size={36} />}
            onPress={() => router.push(`/hunters/${requester.id}`)}
          />
          <AnswerButtons
            name={requester.displayName}
            size="small"
            onAccept={() =>
              runOperation((session) =>
                inviteHunters(session, huntDay.id, [requester]),
              )
            }
            onDecline={() =>
              runOperation((session) =>
                removeInvitation(session, huntDay.id, requester.id),
              )
            }
          />
        </View>
      ))}
    </Card>
  );
}
