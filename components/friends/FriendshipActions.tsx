import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { AnswerButtons } from "@/components/common/AnswerButtons";
import type { OperationRunner } from "@/hooks/useOperationRunner";
import type { User } from "@/services/database/schema/accounts";
import type { FriendshipState } from "@/services/database/schema/friends";
import {
  acceptFriendRequest,
  removeFriendship,
  sendFriendRequest,
} from "@/services/operations/friends";

import { UnblockButton } from "./UnblockButton";

interface Props {
  hunter: User;
  state: FriendshipState | "blocked" | undefined;
  runOperation: OperationRunner;
}

export function FriendshipActions({
  hunter,
  state,
  runOperation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const removeRequest = (): void =>
    runOperation((session) => removeFriendship(session, hunter));

  switch (state) {
    case undefined:
      return (
        <Button
          size="small"
          icon={UserPlusIcon}
          label={t("friends.request.send")}
          onPress={() =>
            runOperation((session) => sendFriendRequest(session, hunter))
          }
        />
      );
    case "outgoing":
      return (
        <Button
          size="small"
          variant="secondary"
          label={t("friends.request.cancel")}
          onPress={removeRequest}
        />
      );
    case "incoming":
      return (
        <AnswerButtons
          size="small"
          name={hunter.displayName}
          onAccept={() =>
            runOperation((session) => acceptFriendRequest(session, hunter))
          }
          onDecline={removeRequest}
        />
      );
    case "blocked":
      return <UnblockButton hunter={hunter} runOperation={runOperation} />;
    case "accepted":
      return null;
  }
}
