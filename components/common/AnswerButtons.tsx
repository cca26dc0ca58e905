import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";

interface Props {
  /** The hunt day or the hunter that the answer is about, for screen readers. */
  name: string;
  size: "small" | "regular";
  onAccept: () => void;
  onDecline: () => void;
}

export function AnswerButtons({
  name,
  size,
  onAccept,
  onDecline,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        size={size}
        variant="secondary"
        label={t("common.actions.decline")}
        accessibilityLabel={t("common.actions.declineNamed", { name })}
        onPress={onDecline}
      />
      <Button
        size={size}
        label={t("common.actions.accept")}
        accessibilityLabel={t("common.actions.acceptNamed", { name })}
        onPress={onAccept}
      />
    </ButtonRow>
  );
}
