import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import type { LoadState } from "@/hooks/usePull";

/** Replaces a screen whose hunt day is not stored, or that the user may not open. */
export function HuntDayFallback({
  loadState,
}: {
  loadState: LoadState;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("hunts.huntDay")} />
      <CardStack>
        <LoadFallback loadState={loadState} />
      </CardStack>
    </Screen>
  );
}
