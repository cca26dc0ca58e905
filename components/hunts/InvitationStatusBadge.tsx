import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import type { InvitationStatus } from "@/services/database/schema/hunts";
import type { Tone } from "@/theme";

const STATUS_TONES: Record<InvitationStatus, Tone> = {
  invited: "accent",
  accepted: "primary",
  declined: "neutral",
  requested: "accent",
};

export function InvitationStatusBadge({
  status,
}: {
  status: InvitationStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`hunts.statuses.${status}`)} />
  );
}
