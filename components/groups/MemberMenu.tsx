import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { ShieldSlashIcon } from "phosphor-react-native/src/icons/ShieldSlash";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import type { MemberUser } from "@/services/database/queries/groups";
import {
  removeMember,
  setMemberRole,
} from "@/services/operations/groupMembers";

interface Props {
  groupId: string;
  member: MemberUser;
}

/** What an admin can do to one member. */
export function MemberMenu({ groupId, member }: Props): ReactNode {
  const { t } = useTranslation();
  const isSelf = useSession().userId === member.id;
  const runOperation = useOperationRunner();
  const [modal, setModal] = useState<"menu" | "demote" | "remove" | null>(null);
  const closeModal = (): void => setModal(null);
  const reference = { groupId, userId: member.id };
  const name = member.displayName;

  return (
    <>
      <RoundButton
        icon={DotsThreeIcon}
        label={t("groups.members.manage", { name })}
        onPress={() => setModal("menu")}
      />
      <ActionSheet
        isVisible={modal === "menu"}
        onClose={closeModal}
        title={name}
        actions={[
          member.role === "admin"
            ? {
                label: t("groups.members.demote.action"),
                icon: ShieldSlashIcon,
                onPress: () => setModal("demote"),
              }
            : {
                label: t("groups.members.promote"),
                description: t("groups.members.promoteDescription"),
                icon: ShieldCheckIcon,
                onPress: () =>
                  runOperation((session) =>
                    setMemberRole(session, reference, "admin"),
                  ),
              },
          !isSelf && {
            label: t("groups.members.remove.action"),
            icon: UserMinusIcon,
            isDestructive: true,
            onPress: () => setModal("remove"),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={modal === "demote"}
        onClose={closeModal}
        onConfirm={() =>
          runOperation((session) => setMemberRole(session, reference, "member"))
        }
        icon={ShieldSlashIcon}
        title={t("groups.members.demote.title")}
        message={t("groups.members.demote.message", { name })}
        confirmLabel={t("groups.members.remove.confirm")}
      />
      <ConfirmDialog
        isVisible={modal === "remove"}
        onClose={closeModal}
        onConfirm={() =>
          runOperation((session) => removeMember(session, reference))
        }
        icon={UserMinusIcon}
        title={t("groups.members.remove.title", { name })}
        message={t("groups.members.remove.message")}
        confirmLabel={t("groups.members.remove.confirm")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
