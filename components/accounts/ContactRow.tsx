import * as Linking from "expo-linking";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { showToast } from "@/stores/toastStore";

export function ContactRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t("about.noMailApp", { email })),
    );
  }

  return (
    <ListRow
      title={t("about.contact")}
      subtitle={email}
      leading={<IconTile icon={EnvelopeSimpleIcon} />}
      onPress={openMailApp}
    />
  );
}
