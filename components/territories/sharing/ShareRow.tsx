import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/common/ActionSheet";
import { Avatar } from "@/components/common/Avatar";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  getRecipientName,
  type ShareWithUser,
} from "@/services/database/queries/territoryShares";
import {
  changeShareRole,
  revokeShare,
} from "@/services/operations/territorySharing";
import { getShareKey } from "@/services/sync/features/territories/keys";

export function ShareRow({ share }: { share: ShareWithUser }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const syncStatus = useSyncStatus(getShareKey(share));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const name = getRecipientName(share);
  const otherRole = share.role === "viewer" ? "editor" : "viewer";

  return (
    <View style={syncStatus.state === "failed" && styles.failedRow}>
      <ListRow
        title={name}
        subtitle={
          share.isActive
            ? t(`territories.roles.${share.role}`)
            : t("territories.sharing.suspended")
        }
        leading={
          share.user ? (
            <Avatar user={share.user} size={36} />
          ) : (
            <IconTile icon={UsersThreeIcon} tone="neutral" />
          )
        }
        badge={
          syncStatus.state === "synced" ? undefined : (
            <SyncBadge state={syncStatus.state} />
          )
        }
        onPress={() => setIsSheetVisible(true)}
      />
      {syncStatus.state === "failed" && (
        <SyncFailure item={syncStatus.failedItem} />
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={name}
        actions={[
          share.isActive && {
            label: t(`territories.sharing.${otherRole}.action`),
            description: t(`territories.sharing.${otherRole}.description`),
            icon: otherRole === "viewer" ? EyeIcon : PencilSimpleIcon,
            onPress: () => changeShareRole(session, share, otherRole),
          },
          {
            label: t("territories.sharing.revoke.action"),
            icon: UserMinusIcon,
            isDestructive: true,
            onPress: () => setIsDialogVisible(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => revokeShare(session, share)}
        icon={UserMinusIcon}
        title={t("territories.sharing.revoke.title", { name })}
        message={t("territories.sharing.revoke.message")}
        confirmLabel={t("territories.sharing.revoke.confirm")}
        cancelLabel={t("common.actions.keep")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failedRow: { paddingBottom: 12 },
});
