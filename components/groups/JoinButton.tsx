import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import type { NewGroup } from "@/services/database/schema/groups";
import { joinGroup } from "@/services/operations/groupMembers";
import { showToast } from "@/stores/toastStore";

export function JoinButton({ group }: { group: NewGroup }): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const { name, requiresApproval } = group;
  const access = requiresApproval ? "approval" : "open";

  return (
    <Button
      size="small"
      variant={requiresApproval ? "secondary" : "primary"}
      label={t(`groups.join.${access}`)}
      accessibilityLabel={t(`groups.join.${access}Label`, { name })}
      onPress={() =>
        runOperation((session) => {
          joinGroup(session, group);
          showToast(
            t(
              requiresApproval ? "groups.join.requested" : "groups.join.joined",
              { name },
            ),
          );
        })
      }
    />
  );
}
