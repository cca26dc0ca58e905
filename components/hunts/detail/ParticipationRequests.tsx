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
import { useSession } from "@/hooks/useSession";
import type { HuntDay } from "@/services/database/schema/hunts";
import { getInvitees } from "@/services/database/queries/invitations";
import {
  inviteHunters,
  removeInvitation,
} from "@/services/operations/invitations";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Notice } from "@/components/common/Notice";
import type { User } from "@/services/database/schema/accounts";

// Each answer makes room for the next request.
const MAX_VISIBLE_COUNT = 20;

export function ParticipationRequests({
  huntDay,
}: {
  huntDay: HuntDay;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const requesters = useDatabaseQuery(getInvitees, huntDay.id).filter(
    ({ status }) => status === "requested",
  );
  const acceptance = useAsyncAction(async (requester: User) =>
    inviteHunters(session, huntDay.id, [requester]),
  );
  if (requesters.length === 0) {
    return null;
  }

  return (
    <Card>
      <AppText role="heading" variant="header">
        {t("hunts.requests.title", { count: requesters.length })}
      </AppText>
      {acceptance.errorMessage !== null && (
        <Notice tone="danger" message={acceptance.errorMessage} />
      )}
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
            onAccept={() => void acceptance.runAction(requester)}
            onDecline={() =>
              removeInvitation(session, huntDay.id, requester.id)
            }
          />
        </View>
      ))}
    </Card>
  );
}
