import { router } from "expo-router";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { FriendRow } from "@/components/friends/FriendRow";
import { HunterList } from "@/components/friends/HunterList";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import { usePull } from "@/hooks/usePull";
import { getFriendshipUsers } from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import { friendshipsPull } from "@/services/sync/features/friends";

const SECTION_STATES = ["incoming", "outgoing", "accepted"] as const;

function openHunterSearch(): void {
  router.push("/hunters");
}

export default function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const loadState = usePull(friendshipsPull);
  const huntersByState = {
    incoming: useDatabaseQuery(getFriendshipUsers, "incoming"),
    outgoing: useDatabaseQuery(getFriendshipUsers, "outgoing"),
    accepted: useDatabaseQuery(getFriendshipUsers, "accepted"),
  };

  return (
    <Screen>
      <ScreenHeader
        title={t("friends.title")}
        action={
          <RoundButton
            icon={UserPlusIcon}
            label={t("accounts.picker.search")}
            isPrimary
            onPress={openHunterSearch}
          />
        }
      />
      <HunterList
        sections={SECTION_STATES.map((state) => ({
          title: t(`friends.sections.${state}`),
          hunters: huntersByState[state],
          renderRow: (hunter: User) => (
            <FriendRow
              hunter={hunter}
              state={state}
              runOperation={runOperation}
            />
          ),
        }))}
        loadState={loadState}
        emptyState={
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("friends.empty.title")}
              message={t("friends.empty.message")}
            >
              <Button
                label={t("friends.findHunters")}
                onPress={openHunterSearch}
              />
            </EmptyState>
          </LoadFallback>
        }
      />
    </Screen>
  );
}
