import { router } from "expo-router";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useSession } from "@/hooks/useSession";
import type { Invitee } from "@/services/database/queries/invitations";
import { removeInvitation } from "@/services/operations/invitations";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  huntDayId: string;
  invitee: Invitee;
}

/** What the organiser can do with one invitee. */
export function InviteeSheet({
  isVisible,
  onClose,
  huntDayId,
  invitee,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={invitee.displayName}
        actions={[
          {
            label: t("hunts.invitees.openProfile"),
            icon: UserIcon,
            onPress: () => router.push(`/hunters/${invitee.id}`),
          },
          {
            label: t("hunts.invitees.remove"),
            icon: UserMinusIcon,
            isDestructive: true,
            onPress: () => setIsDialogVisible(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => removeInvitation(session, huntDayId, invitee.id)}
        icon={UserMinusIcon}
        title={t("hunts.invitees.removeTitle", { name: invitee.displayName })}
        message={t("hunts.invitees.removeMessage")}
        confirmLabel={t("hunts.invitees.removeConfirm")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
