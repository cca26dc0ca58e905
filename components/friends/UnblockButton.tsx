import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { useSession } from "@/hooks/useSession";
import type { User } from "@/services/database/schema/accounts";
import { unblockHunter } from "@/services/operations/friends";

export function UnblockButton({ hunter }: { hunter: User }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Button
      size="small"
      variant="secondary"
      label={t("friends.blocked.unblock")}
      accessibilityLabel={t("friends.blocked.unblockLabel", {
        name: hunter.displayName,
      })}
      onPress={() => unblockHunter(session, hunter)}
    />
  );
}
