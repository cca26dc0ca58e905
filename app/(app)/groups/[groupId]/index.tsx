import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { GroupHeader } from "@/components/groups/GroupHeader";
import { GroupMenu } from "@/components/groups/GroupMenu";
import { GroupPreview } from "@/components/groups/GroupPreview";
import { type GroupTab, GroupTabs } from "@/components/groups/GroupTabs";
import { useGroup } from "@/hooks/groups/useGroup";

export default function GroupScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { group, loadState } = useGroup(groupId);
  const [tab, setTab] = useState<GroupTab>("wall");

  if (!group) {
    return (
      <Screen>
        <ScreenHeader />
        <CardStack>
          <LoadFallback loadState={loadState} />
        </CardStack>
      </Screen>
    );
  }

  const isMember = group.status === "active";
  return (
    <Screen>
      <GroupHeader
        groupId={groupId}
        action={
          isMember && (
            <GroupMenu group={group} onShowMembers={() => setTab("members")} />
          )
        }
      />
      {isMember ? (
        <GroupTabs
          group={group}
          loadState={loadState}
          tab={tab}
          onChangeTab={setTab}
        />
      ) : (
        <GroupPreview group={group} loadState={loadState} />
      )}
    </Screen>
  );
}
