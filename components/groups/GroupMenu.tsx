import { router } from "expo-router";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import { isLastAdmin } from "@/services/database/queries/groupMembers";
import type { GroupWithMembership } from "@/services/database/queries/groups";
import { leaveGroup } from "@/services/operations/groupMembers";
import { deleteGroup } from "@/services/operations/groups";

interface Props {
  group: GroupWithMembership;
  isFloating: boolean;
  onShowMembers: () => void;
}

export function GroupMenu({
  group,
  isFloating,
  onShowMembers,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const runOperation = useOperationRunner();
  const isOnlyAdmin = useDatabaseQuery(isLastAdmin, group.id, session.userId);
  const [modal, setModal] = useState<
    "menu" | "leave" | "handover" | "delete" | null
  >(null);
  const closeModal = (): void => setModal(null);
  const isAdmin = group.role === "admin";

  function leaveAndClose(): void {
    leaveGroup(session, group.id);
    navigateBack();
  }

  function deleteAndClose(): void {
    deleteGroup(session, group);
    navigateBack();
  }

  return (
    <>
      <RoundButton
        icon={DotsThreeIcon}
        label={t("groups.menu")}
        isFloating={isFloating}
        onPress={() => setModal("menu")}
      />
      <ActionSheet
        isVisible={modal === "menu"}
        onClose={closeModal}
        title={group.name}
        actions={[
          isAdmin && {
            label: t("groups.form.editTitle"),
            icon: PencilSimpleIcon,
            onPress: () => router.push(`/groups/${group.id}/edit`),
          },
          group.memberCount > 1 && {
            label: t("groups.leave.action"),
            icon: SignOutIcon,
            onPress: () => setModal(isOnlyAdmin ? "handover" : "leave"),
          },
          isAdmin && {
            label: t("groups.delete.action"),
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => setModal("delete"),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={modal === "leave"}
        onClose={closeModal}
        onConfirm={() => runOperation(leaveAndClose)}
        icon={SignOutIcon}
        title={t("groups.leave.title")}
        message={t("groups.leave.message")}
        confirmLabel={t("groups.leave.confirm")}
        cancelLabel={t("groups.leave.cancel")}
      />
      <ConfirmDialog
        isVisible={modal === "handover"}
        onClose={closeModal}
        onConfirm={onShowMembers}
        icon={ShieldCheckIcon}
        title={t("groups.handover.title")}
        message={t("groups.handover.message")}
        confirmLabel={t("groups.handover.confirm")}
        isDestructive={false}
      />
      <ConfirmDialog
        isVisible={modal === "delete"}
        onClose={closeModal}
        onConfirm={() => runOperation(deleteAndClose)}
        icon={TrashIcon}
        title={t("groups.delete.title")}
        message={t("groups.delete.message")}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
