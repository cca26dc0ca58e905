import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import { getShares } from "@/services/database/queries/territoryShares";
import type { Territory } from "@/services/database/schema/territories";
import { removeTerritory } from "@/services/operations/territories";

/** Deletion for the owner, and leaving for the holder of a personal share. Access through a group or a hunt has neither. */
export function TerritoryRemovalRow({
  territory,
}: {
  territory: Territory;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const shares = useDatabaseQuery(getShares, territory.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isOwner = territory.role === "owner";
  if (
    !isOwner &&
    !shares.some(({ recipientId }) => recipientId === session.userId)
  ) {
    return null;
  }

  function removeAndClose(): void {
    navigateBack();
    removeTerritory(session, territory);
  }

  const action = isOwner ? "delete" : "leave";
  const icon = isOwner ? TrashIcon : SignOutIcon;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t(`territories.${action}.action`)}
          titleColor="danger"
          leading={<IconTile icon={icon} tone="danger" />}
          trailing={null}
          onPress={() => setIsDialogVisible(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={removeAndClose}
        icon={icon}
        title={t(`territories.${action}.title`, { name: territory.name })}
        message={t(`territories.${action}.message`)}
        confirmLabel={t(`territories.${action}.confirm`)}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
