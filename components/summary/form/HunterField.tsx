import { UserIcon } from "phosphor-react-native/src/icons/User";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/common/Field";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SearchField } from "@/components/common/SearchField";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { formatHunterName } from "@/lib/reports/formatting";
import { matchesSearch } from "@/lib/text";
import type { DetailedReportFormValues } from "@/lib/validation/reports";
import { getHunterOptions } from "@/services/database/queries/huntRegister";
import { findUser } from "@/services/database/queries/users";

interface Props {
  control: Control<DetailedReportFormValues>;
  huntDayId: string;
}

/** Selects who saw or shot the animal: someone on the roster, or any typed name. */
export function HunterField({ control, huntDayId }: Props): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: hunter, onChange },
    formState,
  } = useController({ control, name: "hunter" });
  const options = useDatabaseQuery(getHunterOptions, huntDayId);
  const account = useDatabaseQuery(findUser, hunter.hunterId ?? "");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState("");
  const typedName = query.trim();
  const matches = options.filter(({ name }) => matchesSearch(name, query));
  const isListedName = matches.some(({ name }) =>
    matchesSearch(typedName, name),
  );

  function selectHunter(
    hunterId: string | null,
    guestName: string | null,
  ): void {
    onChange({ hunterId, guestName });
    setIsSheetVisible(false);
  }

  return (
    <Field errorMessage={formState.errors.hunter?.guestName?.message}>
      <RowGroup isOutlined>
        <ListRow
          title={formatHunterName({
            hunterName: account?.displayName ?? hunter.guestName,
          })}
          subtitle={t("summary.columns.hunter")}
          leading={<IconTile icon={UserIcon} />}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDismissed={() => setQuery("")}
        title={t("summary.columns.hunter")}
      >
        <SearchField
          label={t("summary.form.hunterSearch")}
          value={query}
          onChangeText={setQuery}
        />
        <View>
          {matches.map(({ id, name, hunterId, guestName }) => (
            <SelectableRow
              key={id}
              role="radio"
              title={name}
              subtitle={hunterId ? undefined : t("summary.form.guest")}
              isSelected={
                hunterId === hunter.hunterId && guestName === hunter.guestName
              }
              onPress={() => selectHunter(hunterId, guestName)}
            />
          ))}
          {typedName !== "" && !isListedName && (
            <ListRow
              title={t("summary.form.otherHunter", { name: typedName })}
              subtitle={t("summary.form.guest")}
              titleColor="primary"
              onPress={() => selectHunter(null, typedName)}
            />
          )}
        </View>
      </Sheet>
    </Field>
  );
}
