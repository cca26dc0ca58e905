import { BabyIcon } from "phosphor-react-native/src/icons/Baby";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HandshakeIcon } from "phosphor-react-native/src/icons/Handshake";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContactRow } from "@/components/accounts/ContactRow";
import { ExplanationRow } from "@/components/accounts/ExplanationRow";
import { CardStack } from "@/components/common/CardStack";
import { IconTile } from "@/components/common/IconTile";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useServices } from "@/hooks/useServices";

const RULES = [
  { name: "safety", icon: ShieldCheckIcon },
  { name: "people", icon: HandshakeIcon },
  { name: "animals", icon: PawPrintIcon },
  { name: "law", icon: ScalesIcon },
  { name: "children", icon: BabyIcon },
  { name: "moderation", icon: FlagIcon },
] as const;

/** Outside (app), because the sign-in screen opens it too. */
export default function CommunityRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { contactEmail } = useServices().adapters.configuration;

  return (
    <Screen>
      <ScreenHeader title={t("about.rules.title")} hasOfflineBanner={false} />
      <CardStack>
        <RowGroup>
          {RULES.map(({ name, icon }) => (
            <ExplanationRow
              key={name}
              title={t(`about.rules.${name}.title`)}
              message={t(`about.rules.${name}.message`)}
              leading={<IconTile icon={icon} />}
            />
          ))}
          {contactEmail !== "" && <ContactRow email={contactEmail} />}
        </RowGroup>
      </CardStack>
    </Screen>
  );
}
