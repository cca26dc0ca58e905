import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useUnsentSummary } from "@/hooks/useUnsentSummary";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { unsentCount } = useUnsentSummary();
  const { runAction: signOut, errorMessage } = useAsyncAction(
    useServices().authentication.signOut,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        title={t("accounts.signOut.action")}
        subtitle={errorMessage ?? undefined}
        leading={<IconTile icon={SignOutIcon} tone="accent" weight="bold" />}
        trailing={null}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={signOut}
        icon={SignOutIcon}
        title={t("accounts.signOut.title")}
        message={
          unsentCount > 0
            ? t("accounts.signOut.unsentMessage", { count: unsentCount })
            : t("accounts.signOut.message")
        }
        confirmLabel={t("accounts.signOut.action")}
        cancelLabel={t("accounts.signOut.cancel")}
      />
    </>
  );
}
