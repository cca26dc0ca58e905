import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import type { OperationRunner } from "@/hooks/useOperationRunner";
import type { User } from "@/services/database/schema/accounts";
import { unblockHunter } from "@/services/operations/friends";

interface Props {
  hunter: User;
  /** Shared with the buttons that replace this one. */
  runOperation: OperationRunner;
}

export function UnblockButton({ hunter, runOperation }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="secondary"
      label={t("friends.blocked.unblock")}
      accessibilityLabel={t("friends.blocked.unblockLabel", {
        name: hunter.displayName,
      })}
      onPress={() => runOperation((session) => unblockHunter(session, hunter))}
    />
  );
}
