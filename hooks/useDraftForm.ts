import { valibotResolver } from "@hookform/resolvers/valibot";
import { useEffect, useRef } from "react";
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { GenericSchema } from "valibot";

import { deleteDraft, getDraft, saveDraft } from "@/stores/draftStore";

import { useOperationRunner } from "./useOperationRunner";
import { useSession } from "./useSession";

interface DraftFormOptions<Values extends FieldValues> {
  draftKey: string;
  schema: GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  /** Restores `defaultValues` after a save, for a form that stays mounted. */
  shouldResetAfterSubmit?: boolean;
  /** Saves the valid values. If it throws, the user sees the reason and the draft stays. */
  onSubmit: (values: Values) => void;
}

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Validates and saves. A second call does nothing until a field changes. */
  submitForm: () => void;
  /** Deletes the draft and restores `defaultValues`. */
  discardDraft: () => void;
}

/** A validated form whose values survive leaving the screen and restarting the app. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
  shouldResetAfterSubmit = false,
  onSubmit,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { userId } = useSession();
  const runOperation = useOperationRunner();
  const isSaved = useRef(false);
  const form = useForm<Values>({
    resolver: valibotResolver(schema),
    defaultValues: { ...defaultValues, ...getDraft<Values>(userId, draftKey) },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // `name` is set only when a field changed.
          if (name) {
            isSaved.current = false;
            saveDraft(userId, draftKey, values);
          }
        },
      }),
    [form, userId, draftKey],
  );

  function saveValues(values: Values): void {
    if (isSaved.current) {
      return;
    }
    runOperation(() => {
      onSubmit(values);
      if (shouldResetAfterSubmit) {
        form.reset(defaultValues);
      }
      isSaved.current = true;
      deleteDraft(userId, draftKey);
    });
  }

  return {
    form,
    submitForm: () => void form.handleSubmit(saveValues)(),
    discardDraft() {
      form.reset(defaultValues);
      deleteDraft(userId, draftKey);
    },
  };
}
