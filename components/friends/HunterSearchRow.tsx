import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/common/RoundButton";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import {
  findFriendshipState,
  getFriendshipKey,
} from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import { sendFriendRequest } from "@/services/operations/friends";

import { HunterRow } from "./HunterRow";

export function HunterSearchRow({ hunter }: { hunter: User }): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const state = useDatabaseQuery(findFriendshipState, hunter.id);

  return (
    <HunterRow
      hunter={hunter}
      entityKey={getFriendshipKey(hunter.id)}
      detail={state && t(`friends.states.${state}`)}
      action={
        !state && (
          <RoundButton
            icon={UserPlusIcon}
            label={t("friends.request.sendLabel", { name: hunter.displayName })}
            onPress={() =>
              runOperation((session) => sendFriendRequest(session, hunter))
            }
          />
        )
      }
    />
  );
}
