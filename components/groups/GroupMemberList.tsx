import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewProps } from "react-native";

import { AnswerButtons } from "@/components/common/AnswerButtons";
import { LoadFallback } from "@/components/common/LoadFallback";
import { HunterList } from "@/components/friends/HunterList";
import { HunterRow } from "@/components/friends/HunterRow";
import { useJoinRequests } from "@/hooks/groups/useJoinRequests";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { LoadState } from "@/hooks/usePull";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import {
  getMemberKey,
  isLastAdmin,
} from "@/services/database/queries/groupMembers";
import {
  getGroupMembers,
  type GroupWithMembership,
  type MemberUser,
} from "@/services/database/queries/groups";
import {
  approveMember,
  removeMember,
} from "@/services/operations/groupMembers";

import { MemberMenu } from "./MemberMenu";

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  group: GroupWithMembership;
  loadState: LoadState;
  header: ReactElement;
}

export function GroupMemberList({
  group,
  loadState,
  header,
  onScroll,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const runOperation = useGuardedOperationRunner();
  const members = useDatabaseQuery(getGroupMembers, group.id, "active");
  const requesters = useJoinRequests(group);
  const isOnlyAdmin = useDatabaseQuery(isLastAdmin, group.id, session.userId);

  function renderRequest(requester: MemberUser): ReactNode {
    const reference = { groupId: group.id, userId: requester.id };
    return (
      <HunterRow hunter={requester} entityKey={getMemberKey(reference)}>
        <AnswerButtons
          size="small"
          name={requester.displayName}
          onAccept={() => runOperation(() => approveMember(session, reference))}
          onDecline={() => runOperation(() => removeMember(session, reference))}
        />
      </HunterRow>
    );
  }

  function renderMember(member: MemberUser): ReactNode {
    const isSelf = member.id === session.userId;
    const canManage = group.role === "admin" && !(isSelf && isOnlyAdmin);
    return (
      <HunterRow
        hunter={member}
        entityKey={getMemberKey({ groupId: group.id, userId: member.id })}
        detail={joinDetails(
          member.role === "admin" && t("groups.details.admin"),
          isSelf && t("groups.members.you"),
        )}
        // The key closes an open menu if the list recycles this row for another member.
        action={
          canManage && (
            <MemberMenu key={member.id} groupId={group.id} member={member} />
          )
        }
      />
    );
  }

  return (
    <HunterList
      header={header}
      onScroll={onScroll}
      loadState={loadState}
      sections={[
        {
          title: t("groups.members.requests"),
          hunters: requesters,
          renderRow: renderRequest,
        },
        {
          title: requesters.length > 0 ? t("groups.tabs.members") : undefined,
          hunters: members,
          renderRow: renderMember,
        },
      ]}
      // The members of a large group load with its page.
      footer={
        members.length < group.memberCount &&
        loadState.status !== "loaded" && (
          <LoadFallback loadState={loadState} isCompact />
        )
      }
    />
  );
}
