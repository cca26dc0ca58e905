import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/common/RoundButton";
import { AnswerButtons } from "@/components/common/AnswerButtons";
import type { OperationRunner } from "@/hooks/useOperationRunner";
import { getFriendshipKey } from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import type { FriendshipState } from "@/services/database/schema/friends";
import {
  acceptFriendRequest,
  removeFriendship,
} from "@/services/operations/friends";

import { HunterRow } from "./HunterRow";

interface Props {
  hunter: User;
  state: FriendshipState;
  /** Shared by the rows of a list. */
  runOperation: OperationRunner;
}

export function FriendRow({ hunter, state, runOperation }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <HunterRow
      hunter={hunter}
      entityKey={getFriendshipKey(hunter.id)}
      action={
        state === "outgoing" && (
          <RoundButton
            icon={XIcon}
            label={t("friends.request.cancelLabel", {
              name: hunter.displayName,
            })}
            onPress={() =>
              runOperation((session) => removeFriendship(session, hunter))
            }
          />
        )
      }
    >
      {state === "incoming" && (
        <AnswerButtons
          size="small"
          name={hunter.displayName}
          onAccept={() =>
            runOperation((session) => acceptFriendRequest(session, hunter))
          }
          onDecline={() =>
            runOperation((session) => removeFriendship(session, hunter))
          }
        />
      )}
    </HunterRow>
  );
}
