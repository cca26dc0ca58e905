import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/common/RoundButton";
import { AnswerButtons } from "@/components/common/AnswerButtons";
import { useSession } from "@/hooks/useSession";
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
}

export function FriendRow({ hunter, state }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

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
            onPress={() => removeFriendship(session, hunter)}
          />
        )
      }
    >
      {state === "incoming" && (
        <AnswerButtons
          size="small"
          name={hunter.displayName}
          onAccept={() => acceptFriendRequest(session, hunter)}
          onDecline={() => removeFriendship(session, hunter)}
        />
      )}
    </HunterRow>
  );
}
