import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import type { NewGroup } from "@/services/database/schema/groups";
import { joinGroup } from "@/services/operations/groupMembers";

interface Props {
  group: NewGroup;
  onJoined?: () => void;
}

export function JoinButton({ group, onJoined }: Props): ReactNode {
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
          onJoined?.();
        })
      }
    />
  );
}
