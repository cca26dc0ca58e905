import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/common/ListRow";
import { SearchField } from "@/components/common/SearchField";
import { formatSpecies, searchSpecies } from "@/lib/species";
import { matchesSearch } from "@/lib/text";

import { SpeciesIcon } from "./SpeciesIcon";

const ICON_SIZE = 32;

/** The whole species list. A name that it lacks can be selected as typed. */
export function SpeciesSearch({
  onSelect,
}: {
  onSelect: (species: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = searchSpecies(query);
  const typedName = query.trim();
  const isListedName = matches.some((key) =>
    matchesSearch(typedName, formatSpecies(key)),
  );

  return (
    <>
      <SearchField
        label={t("live.report.search")}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {matches.map((key) => (
          <ListRow
            key={key}
            title={formatSpecies(key)}
            leading={
              <SpeciesIcon species={key} size={ICON_SIZE} color="primary" />
            }
            trailing={null}
            onPress={() => onSelect(key)}
          />
        ))}
        {typedName !== "" && !isListedName && (
          <ListRow
            title={t("live.report.customSpecies", { name: typedName })}
            subtitle={t("live.report.customSpeciesDetail")}
            leading={
              <SpeciesIcon
                species={typedName}
                size={ICON_SIZE}
                color="textSecondary"
              />
            }
            trailing={null}
            onPress={() => onSelect(typedName)}
          />
        )}
      </View>
    </>
  );
}
