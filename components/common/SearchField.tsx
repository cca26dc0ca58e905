import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, fonts, MAX_FONT_SCALE, radii, sizes } from "@/theme";

import { Touchable } from "./Touchable";

const MAX_QUERY_LENGTH = 40;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <MagnifyingGlassIcon size={22} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <Touchable
          aria-label={t("common.actions.clearSearch")}
          onPress={() => onChangeText("")}
          hitSlop={13}
        >
          <XCircleIcon size={22} weight="fill" color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.primaryTint,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 4,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
});
