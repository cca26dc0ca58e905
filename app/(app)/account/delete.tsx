import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DataExportCard } from "@/components/accounts/DataExportCard";
import { ExplanationRow } from "@/components/accounts/ExplanationRow";
import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useSession } from "@/hooks/useSession";
import { deleteAccount } from "@/services/operations/account";
import { showToast } from "@/stores/toastStore";

const CONSEQUENCES = [
  { name: "content", icon: TrashIcon },
  { name: "hunts", icon: CalendarDotsIcon },
  { name: "territories", icon: MapTrifoldIcon },
  { name: "groups", icon: UsersThreeIcon },
  { name: "phone", icon: DeviceMobileIcon },
] as const;

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await deleteAccount(session);
    showToast(t("accounts.deletion.done"));
  });

  return (
    <Screen>
      <ScreenHeader
        title={t("accounts.deletion.title")}
        hasOfflineBanner={false}
      />
      <CardStack>
        <RowGroup>
          {CONSEQUENCES.map(({ name, icon }) => (
            <ExplanationRow
              key={name}
              title={t(`accounts.deletion.consequences.${name}.title`)}
              message={t(`accounts.deletion.consequences.${name}.message`)}
              leading={<IconTile icon={icon} tone="accent" />}
            />
          ))}
        </RowGroup>
        <DataExportCard />
      </CardStack>
      <PinnedFooter>
        {errorMessage ? (
          <Notice tone="danger" message={errorMessage} />
        ) : (
          <OfflineNotice message={t("accounts.deletion.offline")} />
        )}
        <Button
          label={t("accounts.deletion.submit")}
          variant="destructive"
          isLoading={isRunning}
          onPress={() => setIsDialogVisible(true)}
        />
      </PinnedFooter>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={runAction}
        icon={TrashIcon}
        title={t("accounts.deletion.confirmTitle")}
        message={t("accounts.deletion.confirmMessage")}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </Screen>
  );
}
