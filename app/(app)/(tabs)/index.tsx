import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export default function WallScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasHero>
      <TabHeader title={t("common.tabs.wall")} />
    </Screen>
  );
}
