import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionTitle } from "@/components/common/SectionTitle";
import { useAlertFormatters } from "@/hooks/alerts/useAlertFormatters";
import { useLocale } from "@/hooks/useLocale";
import { useServices } from "@/hooks/useServices";
import {
  type AlertFix,
  formatCoordinates,
  NATIONAL_NUMBERS_BY_TIME_ZONE,
} from "@/lib/emergency";
import { showToast } from "@/stores/toastStore";

interface Props {
  timeZone: string;
  /** Written into a text message. */
  fix: AlertFix | null;
}

export function NationalNumbers({ timeZone, fix }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { dialer } = useServices().adapters;
  const { formatFixDetail } = useAlertFormatters();
  const nationalNumbers = NATIONAL_NUMBERS_BY_TIME_ZONE[timeZone];
  if (!nationalNumbers) {
    return null;
  }

  function contactService(phoneNumber: string, isTextMessage: boolean): void {
    const bodyLines = fix
      ? [...formatCoordinates(fix, locale), formatFixDetail(fix)]
      : [];
    const request = isTextMessage
      ? dialer.composeTextMessage(phoneNumber, bodyLines.join("\n"))
      : dialer.startCall(phoneNumber);
    request.catch(() => showToast(t("alerts.calls.failed", { phoneNumber })));
  }

  return (
    <>
      <SectionTitle
        title={t("alerts.calls.otherNumbers", {
          country: t(`common.countries.${nationalNumbers.country}`),
        })}
      />
      <RowGroup>
        {nationalNumbers.numbers.map(({ service, phoneNumber }) => {
          const isTextMessage = service === "textMessage";
          return (
            <ListRow
              key={service}
              title={t(
                isTextMessage ? "alerts.calls.write" : "alerts.calls.call",
                { phoneNumber },
              )}
              subtitle={t(`alerts.calls.services.${service}`)}
              leading={
                <IconTile
                  icon={isTextMessage ? ChatTextIcon : PhoneIcon}
                  tone="danger"
                />
              }
              onPress={() => contactService(phoneNumber, isTextMessage)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
