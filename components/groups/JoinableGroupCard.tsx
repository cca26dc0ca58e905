import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import type { OperationRunner } from "@/hooks/useOperationRunner";
import { joinDetails } from "@/lib/formatting";
import type { ApiSchemas } from "@/services/api/types";
import { joinGroup } from "@/services/operations/groupMembers";
import { showToast } from "@/stores/toastStore";

import { GroupCover } from "./GroupCover";
import { JoinButton } from "./JoinButton";

interface Props {
  group: ApiSchemas["Group"];
  /** Shared by the cards of a list. */
  runOperation: OperationRunner;
}

export function JoinableGroupCard({ group, runOperation }: Props): ReactNode {
  const { t } = useTranslation();
  const toastKey = group.requiresApproval
    ? "groups.join.requested"
    : "groups.join.joined";

  function handleJoin(): void {
    runOperation((session) => {
      joinGroup(session, group);
      showToast(t(toastKey, { name: group.name }));
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          title={group.name}
          subtitle={joinDetails(
            t("groups.memberCount", { count: group.memberCount }),
            t(
              group.requiresApproval
                ? "groups.details.approval"
                : "groups.details.open",
            ),
          )}
          leading={<GroupCover groupId={group.id} />}
          trailing={null}
          onPress={() => router.push(`/groups/${group.id}`)}
        />
        {group.description ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {group.description}
          </AppText>
        ) : null}
      </View>
      <JoinButton group={group} onPress={handleJoin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
});
