import type { ReactNode } from "react";
import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { CharacterCount } from "@/components/common/CharacterCount";
import { Field } from "@/components/common/Field";
import { useProfile } from "@/hooks/useProfile";
import { MAX_POST_LENGTH, type PostFormValues } from "@/lib/validation/posts";
import { colors, fonts, MAX_FONT_SCALE } from "@/theme";

/** The author's name above a text area with no frame. */
export function PostTextField({
  control,
}: {
  control: Control<PostFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Controller
      control={control}
      name="text"
      render={({ field, fieldState }) => (
        <Field errorMessage={fieldState.error?.message}>
          <View style={styles.author}>
            <Avatar user={profile} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {profile.displayName}
            </AppText>
          </View>
          <TextInput
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            aria-label={t("posts.form.text")}
            placeholder={t("posts.form.placeholder")}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            style={styles.input}
          />
          <View style={styles.count}>
            <CharacterCount text={field.value} maxLength={MAX_POST_LENGTH} />
          </View>
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flex: 1 },
  input: {
    minHeight: 156,
    // A longer text scrolls inside the field, so that the counter and its error stay on screen.
    maxHeight: 294,
    paddingHorizontal: 0,
    paddingTop: 8,
    fontFamily: fonts.regular,
    fontSize: 18,
    lineHeight: 26,
    color: colors.text,
    textAlignVertical: "top",
  },
  count: { alignItems: "flex-end" },
});
