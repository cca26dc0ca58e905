import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode, Ref } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { CharacterCount } from "@/components/common/CharacterCount";
import { Field } from "@/components/common/Field";
import { RoundButton } from "@/components/common/RoundButton";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import {
  commentFormSchema,
  type CommentFormValues,
  MAX_COMMENT_LENGTH,
} from "@/lib/validation/posts";
import { createComment } from "@/services/operations/posts";
import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from "@/theme";

const MIN_COUNTED_LENGTH = 400;

interface Props {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentBar({ postId, inputRef, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const paddingBottom = useBottomPadding();
  const { form, submitForm } = useDraftForm<CommentFormValues>({
    draftKey: `newComment:${postId}`,
    schema: commentFormSchema,
    defaultValues: { text: "" },
    shouldResetAfterSubmit: true,
    onSubmit({ text }) {
      createComment(session, postId, text);
      onSent();
    },
  });
  const {
    field: { value: text, onChange },
    fieldState,
  } = useController({ control: form.control, name: "text" });

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Field errorMessage={text === "" ? undefined : fieldState.error?.message}>
        <View style={styles.row}>
          <View style={styles.frame}>
            <TextInput
              ref={inputRef}
              value={text}
              onChangeText={onChange}
              aria-label={t("posts.comments.input")}
              placeholder={t("posts.comments.input")}
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.primary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              multiline
              hitSlop={spacing.gap}
              style={styles.input}
            />
          </View>
          <View style={styles.trailing}>
            {text.length >= MIN_COUNTED_LENGTH && (
              <CharacterCount text={text} maxLength={MAX_COMMENT_LENGTH} />
            )}
            <RoundButton
              icon={ArrowUpIcon}
              label={t("posts.comments.send")}
              size={sizes.touchTarget}
              isPrimary
              isDisabled={text.trim() === ""}
              onPress={submitForm}
            />
          </View>
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: 16,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.gap },
  // The frame's padding keeps scrolled text clear of the rounded corners.
  frame: {
    flex: 1,
    paddingVertical: spacing.gap,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  input: {
    minHeight: sizes.touchTarget - 2 * spacing.gap,
    maxHeight: 116,
    paddingHorizontal: 16,
    paddingVertical: 6,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    textAlignVertical: "top",
  },
  trailing: { alignItems: "flex-end", gap: 4 },
});
