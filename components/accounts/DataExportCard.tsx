import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useSession } from "@/hooks/useSession";
import { exportAccountData } from "@/services/operations/account";

export function DataExportCard(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    exportAccountData(session),
  );

  return (
    <Card>
      <AppText role="heading" variant="header">
        {t("accounts.export.title")}
      </AppText>
      <AppText color="textSecondary">{t("accounts.export.message")}</AppText>
      {errorMessage ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <OfflineNotice message={t("accounts.export.offline")} />
      )}
      <Button
        label={t("accounts.export.action")}
        variant="secondary"
        size="small"
        icon={ExportIcon}
        isLoading={isRunning}
        onPress={runAction}
      />
    </Card>
  );
}
