import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { RoundButton } from "@/components/common/RoundButton";
import { TextField } from "@/components/common/TextField";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { messageFormSchema } from "@/lib/validation/live";
import { sendMessage } from "@/services/operations/live";
import { sizes, spacing } from "@/theme";

const QUICK_REPLIES = [
  "atStand",
  "walker",
  "received",
  "dogFound",
  "dogLost",
] as const;

export function ChatComposer({ huntDayId }: { huntDayId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const quickReply = useAsyncAction(async (text: string) =>
    sendMessage(session, huntDayId, text),
  );
  const { form, submitForm } = useDraftForm({
    draftKey: `liveMessage:${huntDayId}`,
    schema: messageFormSchema,
    defaultValues: { text: "" },
    shouldResetAfterSubmit: true,
    onSubmit: ({ text }) => sendMessage(session, huntDayId, text),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "text",
  });
  const isEmpty = field.value.trim() === "";

  return (
    <>
      {isEmpty && (
        <ChipRow parentPadding={spacing.cardPadding}>
          {QUICK_REPLIES.map((key) => t(`live.chat.quickReplies.${key}`)).map(
            (text) => (
              <Chip
                key={text}
                label={text}
                onPress={() => void quickReply.runAction(text)}
              />
            ),
          )}
        </ChipRow>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t("live.chat.message")}
            placeholder={t("live.chat.message")}
            isLabelHidden
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={
              isEmpty
                ? (quickReply.errorMessage ?? undefined)
                : fieldState.error?.message
            }
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={submitForm}
          />
        </View>
        <RoundButton
          icon={ArrowUpIcon}
          label={t("common.actions.send")}
          size={sizes.field}
          isPrimary
          isDisabled={isEmpty}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  field: { flex: 1 },
});
