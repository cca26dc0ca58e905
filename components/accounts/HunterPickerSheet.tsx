import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { ListFootnote } from "@/components/common/ListFootnote";
import { LoadFallback } from "@/components/common/LoadFallback";
import { SearchField } from "@/components/common/SearchField";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useHunterSearch } from "@/hooks/useHunterSearch";
import type { User } from "@/services/database/schema/accounts";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  excludedUserIds: string[];
  /** The hunters may come from the server's search: the operation stores them with storeUsers. */
  onConfirm: (hunters: User[]) => void;
}

interface HunterOptionsProps {
  excludedUserIds: string[];
  selectedHunters: User[];
  onChange: (hunters: User[]) => void;
}

function HunterOptions({
  excludedUserIds,
  selectedHunters,
  onChange,
}: HunterOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { hunters, loadState, isTruncated } = useHunterSearch(query);
  const options = hunters.filter(
    (hunter) => !excludedUserIds.includes(hunter.id),
  );
  const emptyReason = query.trim() ? "noMatch" : "noQuery";

  return (
    <>
      <SearchField
        label={t("accounts.picker.search")}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.options}>
        {options.map((hunter) => {
          const isSelected = selectedHunters.some(({ id }) => id === hunter.id);
          return (
            <SelectableRow
              key={hunter.id}
              role="checkbox"
              title={hunter.displayName}
              subtitle={
                hunter.country
                  ? t(`common.countries.${hunter.country}`)
                  : undefined
              }
              leading={<Avatar user={hunter} />}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? selectedHunters.filter(({ id }) => id !== hunter.id)
                    : [...selectedHunters, hunter],
                )
              }
            />
          );
        })}
        {isTruncated && (
          <ListFootnote message={t("friends.hunters.truncated")} />
        )}
        {options.length === 0 && (
          <LoadFallback loadState={loadState} isCompact>
            <EmptyState
              isCompact
              title={t(`accounts.picker.${emptyReason}.title`)}
              message={t(`accounts.picker.${emptyReason}.message`)}
            />
          </LoadFallback>
        )}
      </View>
    </>
  );
}

export function HunterPickerSheet({
  isVisible,
  onClose,
  title,
  excludedUserIds,
  onConfirm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<User[]>([]);
  // The selection is kept while the sheet is closed, and excludedUserIds may grow meanwhile.
  const selectedHunters = selection.filter(
    ({ id }) => !excludedUserIds.includes(id),
  );
  const selectedCount = selectedHunters.length;

  function confirmSelection(): void {
    onConfirm(selectedHunters);
    setSelection([]);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      footer={
        <Button
          label={t("accounts.picker.confirm", { count: selectedCount })}
          isDisabled={selectedCount === 0}
          onPress={confirmSelection}
        />
      }
    >
      <HunterOptions
        excludedUserIds={excludedUserIds}
        selectedHunters={selectedHunters}
        onChange={setSelection}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 340 },
});
