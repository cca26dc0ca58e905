import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/lib/navigation";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function UnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t("common.states.unavailable.title")}
      message={t("common.states.unavailable.message")}
    >
      <Button
        label={t("common.states.unavailable.action")}
        variant="secondary"
        onPress={navigateBack}
      />
    </EmptyState>
  );
}
