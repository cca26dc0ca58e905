import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { useServices } from "@/hooks/useServices";
import { EMERGENCY_NUMBER } from "@/lib/emergency";

interface Props {
  variant: "destructive" | "onDangerOutline";
  onCall?: () => void;
}

export function EmergencyCallButton({ variant, onCall }: Props): ReactNode {
  const { t } = useTranslation();
  const { dialer } = useServices().adapters;
  const [hasFailed, setHasFailed] = useState(false);

  function startCall(): void {
    setHasFailed(false);
    dialer.startCall(EMERGENCY_NUMBER).catch(() => setHasFailed(true));
    onCall?.();
  }

  return (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          message={t("alerts.calls.failed", { phoneNumber: EMERGENCY_NUMBER })}
        />
      )}
      <Button
        label={t("alerts.calls.call", { phoneNumber: EMERGENCY_NUMBER })}
        icon={PhoneIcon}
        variant={variant}
        onPress={startCall}
      />
    </>
  );
}
