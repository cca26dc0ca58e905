import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { resolveAlert } from "@/services/operations/alerts";

/** It asks for confirmation inline, because on iOS a dialog would open under the full-screen alert. */
export function ResolveButton({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isConfirming) {
    return (
      <Button
        label={t("alerts.resolution.action")}
        variant="destructive"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <AppText role="alert" variant="bodyStrong">
        {t("alerts.resolution.question")}
      </AppText>
      <ButtonRow>
        <Button
          label={t("alerts.resolution.confirm")}
          variant="destructive"
          size="small"
          onPress={() =>
            runOperation((session) => resolveAlert(session, alertId))
          }
        />
        <Button
          label={t("common.actions.keep")}
          size="small"
          onPress={() => setIsConfirming(false)}
        />
      </ButtonRow>
    </>
  );
}
