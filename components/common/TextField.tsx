import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { colors, fonts, MAX_FONT_SCALE, radii, sizes } from "@/theme";

import { CharacterCount } from "./CharacterCount";
import { Field } from "./Field";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur"
> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never truncated; validation refuses it. */
  maxLength?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  maxLength,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value } = inputProps;
  const hasError = errorMessage !== undefined;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      errorMessage={errorMessage}
    >
      <View
        style={[
          styles.frame,
          !multiline && styles.singleLineFrame,
          isFocused && styles.focusedFrame,
          hasError && styles.invalidFrame,
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
          ]}
          {...inputProps}
        />
        {maxLength !== undefined && (isFocused || hasError || multiline) && (
          <View style={multiline && styles.multilineCount}>
            <CharacterCount text={value} maxLength={maxLength} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 15,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  singleLineFrame: { flexDirection: "row", alignItems: "center", gap: 8 },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: {
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: sizes.field - 3 },
  multilineInput: { minHeight: 84, paddingTop: 13, textAlignVertical: "top" },
  multilineCount: { alignItems: "flex-end", paddingBottom: 8 },
});
