import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { SearchField } from "@/components/common/SearchField";

const MIN_PERSON_COUNT = 12;

interface Props extends Pick<ViewProps, "style"> {
  personCount: number;
  query: string;
  onChange: (query: string) => void;
}

/** Renders nothing for a list that is short and unfiltered. */
export function PersonSearchField({
  personCount,
  query,
  onChange,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    (personCount >= MIN_PERSON_COUNT || query !== "") && (
      <View style={style}>
        <SearchField
          label={t("rosters.search")}
          value={query}
          onChangeText={onChange}
        />
      </View>
    )
  );
}
