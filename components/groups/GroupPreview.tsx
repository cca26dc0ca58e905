import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewProps } from "react-native";

import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { useGroupSyncStatus } from "@/hooks/groups/useGroupSyncStatus";
import type { LoadState } from "@/hooks/usePull";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import type { GroupWithMembership } from "@/services/database/queries/groups";
import { joinGroup, leaveGroup } from "@/services/operations/groupMembers";

import { GroupCard } from "./GroupCard";
import { JoinButton } from "./JoinButton";

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  group: GroupWithMembership;
  loadState: LoadState;
}

/** A group's page for a hunter who is not an active member. */
export function GroupPreview({ group, loadState, onScroll }: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const hasRequested = group.status === "requested";
  const hasFailed = useGroupSyncStatus(group.id).state === "failed";
  const reason = hasRequested ? "requested" : "nonMember";

  return (
    <CardStack loadState={loadState} onScroll={onScroll}>
      <GroupCard group={group}>
        {hasRequested ? (
          <Button
            size="small"
            variant="secondary"
            label={t("groups.join.cancel")}
            onPress={() =>
              runOperation((session) => leaveGroup(session, group.id))
            }
          />
        ) : (
          <JoinButton
            group={group}
            onPress={() => runOperation((session) => joinGroup(session, group))}
          />
        )}
      </GroupCard>
      {!hasFailed && (
        <EmptyState
          icon={hasRequested ? HourglassIcon : LockIcon}
          title={t(`groups.restricted.${reason}.title`)}
          message={t(`groups.restricted.${reason}.message`)}
        />
      )}
    </CardStack>
  );
}
