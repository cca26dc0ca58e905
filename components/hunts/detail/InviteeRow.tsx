import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { ListRow } from "@/components/common/ListRow";
import { InvitationStatusBadge } from "@/components/hunts/InvitationStatusBadge";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  getInvitationKey,
  type Invitee,
} from "@/services/database/queries/invitations";

interface Props {
  huntDayId: string;
  invitee: Invitee;
  onPress: () => void;
}

export function InviteeRow({ huntDayId, invitee, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwnRow = useSession().userId === invitee.id;
  const syncStatus = useSyncStatus(
    getInvitationKey({ huntDayId, userId: invitee.id }),
  );

  return (
    <>
      <ListRow
        title={invitee.displayName}
        // Not a SyncBadge, whose pending label is also that of an unanswered invitation.
        subtitle={
          syncStatus.state === "pending"
            ? t("hunts.invitees.unsent")
            : undefined
        }
        leading={<Avatar user={invitee} size={36} />}
        trailing={
          syncStatus.state === "failed" ? (
            <SyncBadge state="failed" />
          ) : (
            <InvitationStatusBadge status={invitee.status} />
          )
        }
        onPress={isOwnRow ? undefined : onPress}
      />
      {syncStatus.state === "failed" && !isOwnRow && (
        <View style={styles.failure}>
          <SyncFailure item={syncStatus.failedItem} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingBottom: 12 },
});
