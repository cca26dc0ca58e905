import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useSession } from "@/hooks/useSession";
import { answerInvitation } from "@/services/operations/invitations";

/** Changes an acceptance into a refusal. */
export function LeaveHuntButton({
  huntDayId,
}: {
  huntDayId: string;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        size="small"
        variant="text"
        label={t("hunts.answer.leave")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => answerInvitation(session, huntDayId, "declined")}
        icon={UserMinusIcon}
        title={t("hunts.answer.leaveTitle")}
        message={t("hunts.answer.leaveMessage")}
        confirmLabel={t("hunts.answer.leave")}
        cancelLabel={t("hunts.answer.stay")}
      />
    </>
  );
}
