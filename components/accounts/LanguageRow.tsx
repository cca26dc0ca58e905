import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useLocale } from "@/hooks/useLocale";
import { useProfile } from "@/hooks/useProfile";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import type { Locale } from "@/lib/time";
import { updateProfile } from "@/services/operations/profile";
import { useSettingsStore } from "@/stores/settingsStore";

const LOCALES = ["fr", "en"] as const;
// Each name is in its own language, so that a user can leave a language that they cannot read.
const LANGUAGE_NAMES: Record<Locale, string> = {
  fr: "Français",
  en: "English",
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const profile = useProfile();
  const currentLocale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLocale(locale: Locale): void {
    useSettingsStore.setState({ locale });
    // The account's locale is the language of its mail.
    if (locale !== profile.locale) {
      runOperation((session) => updateProfile(session, { locale }));
    }
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title={t("accounts.profile.language")}
        leading={<IconTile icon={TranslateIcon} weight="bold" />}
        trailing={LANGUAGE_NAMES[currentLocale]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("accounts.profile.language")}
      >
        <View role="radiogroup">
          {LOCALES.map((locale) => (
            <SelectableRow
              key={locale}
              role="radio"
              title={LANGUAGE_NAMES[locale]}
              isSelected={locale === currentLocale}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
