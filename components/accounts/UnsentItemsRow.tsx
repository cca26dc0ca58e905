import { router } from "expo-router";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { useUnsentSummary } from "@/hooks/useUnsentSummary";

export function UnsentItemsRow(): ReactNode {
  const { t } = useTranslation();
  const { unsentCount, hasFailedItem } = useUnsentSummary();
  return (
    <ListRow
      title={t("sync.title")}
      leading={
        <IconTile icon={unsentCount > 0 ? CloudArrowUpIcon : CloudCheckIcon} />
      }
      trailing={unsentCount === 0 && t("sync.empty.title")}
      badge={
        unsentCount > 0 && (
          <Badge
            tone={hasFailedItem ? "danger" : "accent"}
            label={t("accounts.profile.unsentCount", { count: unsentCount })}
          />
        )
      }
      onPress={() => router.push("/unsent-items")}
    />
  );
}
