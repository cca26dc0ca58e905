import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { SearchField } from "@/components/common/SearchField";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { formatTimeZone } from "@/lib/huntFormatting";
import { matchesSearch } from "@/lib/text";
import { moment } from "@/lib/time";

const SUGGESTED_TIME_ZONES = [
  "Europe/Paris",
  "Europe/Zurich",
  "Europe/Brussels",
];
const MAX_RESULT_COUNT = 20;

interface Props {
  value: string;
  onChange: (timeZone: string) => void;
}

function getTimeZoneOptions(query: string, selectedTimeZone: string): string[] {
  if (!query.trim()) {
    return [
      ...new Set([
        ...SUGGESTED_TIME_ZONES,
        moment.tz.guess(),
        selectedTimeZone,
      ]),
    ];
  }
  return moment.tz
    .names()
    .filter((name) => name.includes("/") && matchesSearch(name, query))
    .slice(0, MAX_RESULT_COUNT);
}

export function TimeZoneRow({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState("");
  const options = getTimeZoneOptions(query, value);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title={t("hunts.form.timeZone")}
        subtitle={formatTimeZone(value)}
        leading={<IconTile icon={GlobeHemisphereWestIcon} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDismissed={() => setQuery("")}
        title={t("hunts.form.timeZone")}
      >
        <SearchField
          label={t("hunts.form.searchTimeZone")}
          value={query}
          onChangeText={setQuery}
        />
        <View style={styles.options}>
          {options.map((timeZone) => (
            <SelectableRow
              key={timeZone}
              role="radio"
              title={formatTimeZone(timeZone)}
              subtitle={timeZone}
              isSelected={timeZone === value}
              onPress={() => selectTimeZone(timeZone)}
            />
          ))}
          {options.length === 0 && (
            <EmptyState
              isCompact
              title={t("hunts.form.noTimeZone.title")}
              message={t("hunts.form.noTimeZone.message")}
            />
          )}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 180 },
});
