import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import type { NewGroup } from "@/services/database/schema/groups";

interface Props {
  group: NewGroup;
  onPress: () => void;
}

export function JoinButton({ group, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, requiresApproval } = group;
  const access = requiresApproval ? "approval" : "open";

  return (
    <Button
      size="small"
      variant={requiresApproval ? "secondary" : "primary"}
      label={t(`groups.join.${access}`)}
      accessibilityLabel={t(`groups.join.${access}Label`, { name })}
      onPress={onPress}
    />
  );
}
