import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollViewProps, StyleSheet, View } from "react-native";

import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { GroupHuntList } from "@/components/hunts/GroupHuntList";
import { PostFeed } from "@/components/posts/PostFeed";
import { useJoinRequests } from "@/hooks/groups/useJoinRequests";
import type { LoadState } from "@/hooks/usePull";
import type { GroupWithMembership } from "@/services/database/queries/groups";
import { spacing } from "@/theme";

import { GroupCard } from "./GroupCard";
import { GroupMemberList } from "./GroupMemberList";

const TABS = ["wall", "members", "hunts"] as const;

export type GroupTab = (typeof TABS)[number];

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  group: GroupWithMembership;
  loadState: LoadState;
  tab: GroupTab;
  onChangeTab: (tab: GroupTab) => void;
}

/** A group's page for an active member. The card and the tabs scroll with each tab's list. */
export function GroupTabs({
  group,
  loadState,
  tab,
  onChangeTab,
  onScroll,
}: Props): ReactNode {
  const { t } = useTranslation();
  const requestCount = useJoinRequests(group).length;
  const header = (
    <View style={styles.header}>
      <GroupCard group={group} />
      <SegmentedControl
        options={TABS.map((value) => ({
          value,
          label: t(`groups.tabs.${value}`),
        }))}
        value={tab}
        onChange={onChangeTab}
      />
      {requestCount > 0 && tab === "wall" && (
        <RowGroup>
          <ListRow
            title={t("groups.members.showRequests", { count: requestCount })}
            leading={<IconTile icon={UserPlusIcon} tone="accent" />}
            onPress={() => onChangeTab("members")}
          />
        </RowGroup>
      )}
    </View>
  );

  switch (tab) {
    case "wall":
      return (
        <PostFeed
          scope={{ groupId: group.id }}
          header={header}
          onRefresh={loadState.refresh}
          onScroll={onScroll}
          emptyState={
            <EmptyState
              isCompact
              title={t("groups.empty.wall.title")}
              message={t("groups.empty.wall.message")}
            />
          }
        />
      );
    case "members":
      return (
        <GroupMemberList
          group={group}
          loadState={loadState}
          header={header}
          onScroll={onScroll}
        />
      );
    case "hunts":
      return (
        <CardStack onScroll={onScroll}>
          <View style={styles.fullWidth}>{header}</View>
          <GroupHuntList groupId={group.id} />
        </CardStack>
      );
  }
}

const styles = StyleSheet.create({
  // Cancels the padding and the gap that CardStack adds to those of the header.
  fullWidth: {
    marginHorizontal: -spacing.cardMargin,
    marginBottom: -spacing.gap,
  },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
