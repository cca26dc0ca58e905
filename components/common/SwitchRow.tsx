import type { ReactNode } from "react";
import { Switch } from "react-native";

import { colors } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";

interface Props extends Pick<ListRowProps, "title" | "subtitle" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={colors.surface}
          trackColor={{ false: colors.stalePosition, true: colors.primary }}
        />
      }
    />
  );
}
