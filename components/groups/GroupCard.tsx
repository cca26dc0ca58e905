import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { AvatarStack } from "@/components/common/AvatarStack";
import { Badge } from "@/components/common/Badge";
import { Card } from "@/components/common/Card";
import { Cover } from "@/components/common/Cover";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useGroupSyncStatus } from "@/hooks/groups/useGroupSyncStatus";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { joinDetails } from "@/lib/formatting";
import {
  getGroupMembers,
  type GroupWithMembership,
} from "@/services/database/queries/groups";

import { GroupCover } from "./GroupCover";

interface Props {
  group: GroupWithMembership;
  /** A button. A failed write replaces it. */
  children?: ReactNode;
}

/** The top of a group's page, with its cover. */
export function GroupCard({ group, children }: Props): ReactNode {
  const { t } = useTranslation();
  const members = useDatabaseQuery(getGroupMembers, group.id, "active");
  const syncStatus = useGroupSyncStatus(group.id);
  const activeRole = group.status === "active" && group.role;

  return (
    <View>
      <Cover>
        <GroupCover groupId={group.id} style={StyleSheet.absoluteFill} />
      </Cover>
      <Card>
        <AppText role="heading" variant="cardTitle">
          {group.name}
        </AppText>
        {group.description ? (
          <AppText variant="secondary" color="textSecondary">
            {group.description}
          </AppText>
        ) : null}
        <View style={styles.members}>
          {activeRole && <AvatarStack users={members} />}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.count}
          >
            {joinDetails(
              t("groups.memberCount", { count: group.memberCount }),
              !activeRole &&
                t(
                  group.requiresApproval
                    ? "groups.details.approval"
                    : "groups.details.open",
                ),
            )}
          </AppText>
          <SyncBadge state={syncStatus.state}>
            {activeRole && (
              <Badge
                icon={CheckCircleIcon}
                label={t(`groups.roles.${activeRole}`)}
              />
            )}
          </SyncBadge>
        </View>
        {syncStatus.state === "failed" ? (
          <SyncFailure item={syncStatus.failedItem} />
        ) : (
          children
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  members: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  count: { flexGrow: 1 },
});
