import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { CardStack } from "@/components/common/CardStack";
import { CoverBar, isCoverCollapsed } from "@/components/common/Cover";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { GroupMenu } from "@/components/groups/GroupMenu";
import { GroupPreview } from "@/components/groups/GroupPreview";
import { type GroupTab, GroupTabs } from "@/components/groups/GroupTabs";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { useGroup } from "@/hooks/groups/useGroup";

export default function GroupScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { group, loadState } = useGroup(groupId);
  const [tab, setTab] = useState<GroupTab>("wall");
  const [isCollapsed, setIsCollapsed] = useState(false);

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

  function changeTab(newTab: GroupTab): void {
    // Each tab mounts its own list, scrolled to the top.
    if (newTab !== tab) {
      setTab(newTab);
      setIsCollapsed(false);
    }
  }

  const isMember = group.status === "active";
  return (
    <Screen isEdgeToEdge>
      <CoverBar
        title={group.name}
        isCollapsed={isCollapsed}
        action={
          isMember && (
            <GroupMenu
              group={group}
              isFloating={!isCollapsed}
              onShowMembers={() => changeTab("members")}
            />
          )
        }
      >
        <OfflineBanner />
      </CoverBar>
      {isMember ? (
        <GroupTabs
          group={group}
          loadState={loadState}
          tab={tab}
          onChangeTab={changeTab}
          onScroll={(event) => setIsCollapsed(isCoverCollapsed(event))}
        />
      ) : (
        <GroupPreview
          group={group}
          loadState={loadState}
          onScroll={(event) => setIsCollapsed(isCoverCollapsed(event))}
        />
      )}
    </Screen>
  );
}
