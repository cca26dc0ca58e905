import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";

interface Props {
  requesterName: string;
  onAccept: () => void;
  onDecline: () => void;
}

export function RequestButtons({
  requesterName,
  onAccept,
  onDecline,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        size="small"
        variant="secondary"
        label={t("common.actions.decline")}
        accessibilityLabel={t("friends.request.declineLabel", {
          name: requesterName,
        })}
        onPress={onDecline}
      />
      <Button
        size="small"
        label={t("common.actions.accept")}
        accessibilityLabel={t("friends.request.acceptLabel", {
          name: requesterName,
        })}
        onPress={onAccept}
      />
    </ButtonRow>
  );
}
