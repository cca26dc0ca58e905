import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { EmptyState } from "@/components/common/EmptyState";
import { ListFootnote } from "@/components/common/ListFootnote";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Notice } from "@/components/common/Notice";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SearchField } from "@/components/common/SearchField";
import { HunterList } from "@/components/friends/HunterList";
import { HunterSearchRow } from "@/components/friends/HunterSearchRow";
import { useHunterDirectory } from "@/hooks/friends/useHunterDirectory";
import { COUNTRIES } from "@/lib/validation/profile";
import type { Country } from "@/services/database/schema/accounts";
import { spacing } from "@/theme";

export default function HuntersScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [selectedCountry, setSelectedCountry] = useState<Country>();
  const { hunters, loadState, isLocal, isTruncated } = useHunterDirectory(
    query.trim(),
    selectedCountry,
  );

  return (
    <Screen>
      <ScreenHeader title={t("friends.hunters.title")} />
      <View style={styles.filters}>
        <SearchField
          label={t("accounts.picker.search")}
          value={query}
          onChangeText={setQuery}
        />
        <ChipRow>
          <Chip
            label={t("friends.hunters.allCountries")}
            isSelected={!selectedCountry}
            onPress={() => setSelectedCountry(undefined)}
          />
          {COUNTRIES.map((country) => (
            <Chip
              key={country}
              label={t(`common.countries.${country}`)}
              isSelected={country === selectedCountry}
              onPress={() => setSelectedCountry(country)}
            />
          ))}
        </ChipRow>
        {isLocal && hunters.length > 0 && (
          <Notice
            icon={CloudSlashIcon}
            message={t("friends.hunters.partial")}
          />
        )}
      </View>
      <HunterList
        sections={[
          {
            hunters,
            renderRow: (hunter) => <HunterSearchRow hunter={hunter} />,
          },
        ]}
        loadState={loadState}
        emptyState={
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("accounts.picker.noMatch.title")}
              message={t("accounts.picker.noMatch.message")}
            />
          </LoadFallback>
        }
        footer={
          isTruncated && (
            <ListFootnote message={t("friends.hunters.truncated")} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.gap,
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
