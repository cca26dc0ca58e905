import type { ReactNode } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { DiscardDraftButton } from "@/components/common/DiscardDraftButton";
import { FormBody } from "@/components/common/FormBody";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import { postFormSchema, type PostFormValues } from "@/lib/validation/posts";
import type { Audience } from "@/services/database/schema/posts";
import { releasePhotos } from "@/services/photos/photoFiles";
import { useDraftStore } from "@/stores/draftStore";
import { showToast } from "@/stores/toastStore";

import { AudienceField } from "./AudienceField";
import { PostPhotosField } from "./PostPhotosField";
import { PostTextField } from "./PostTextField";

interface Props {
  title: string;
  submitLabel: string;
  draftKey: string;
  defaultValues: PostFormValues;
  isAudienceLocked?: boolean;
  onSave: (values: PostFormValues) => void;
}

/** The one screen for writing and editing a post. Closing it keeps the draft. */
export function PostForm({
  title,
  submitLabel,
  draftKey,
  defaultValues,
  isAudienceLocked = false,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const hasDraft = useDraftStore(
    (drafts) => drafts[session.userId]?.[draftKey] !== undefined,
  );
  const { form, submitForm, discardDraft } = useDraftForm<PostFormValues>({
    draftKey,
    schema: postFormSchema,
    defaultValues,
    onSubmit(values) {
      onSave(values);
      showToast(t("posts.form.saved"));
      navigateBack();
    },
  });
  const { control } = form;
  const [audience, groupId] = useWatch({
    control,
    name: ["audience", "groupId"],
  });

  function changeAudience(
    newAudience: Audience,
    newGroupId: string | null,
  ): void {
    form.setValue("audience", newAudience);
    form.setValue("groupId", newGroupId);
  }

  function discardAndClose(): void {
    releasePhotos(session, form.getValues("mediaKeys"));
    discardDraft();
    navigateBack();
  }

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={title}
        backKind="close"
        hasOfflineBanner={false}
        action={
          hasDraft && (
            <DiscardDraftButton
              message={t("posts.form.discardMessage")}
              onDiscard={discardAndClose}
            />
          )
        }
      />
      <FormBody footer={<Button label={submitLabel} onPress={submitForm} />}>
        <PostTextField control={control} />
        <Controller
          control={control}
          name="mediaKeys"
          rules={{ deps: "text" }}
          render={({ field, fieldState }) => (
            <PostPhotosField
              mediaKeys={field.value}
              errorMessage={fieldState.error?.message}
              // Importing takes time, during which field.value may change.
              onAdd={(addedKeys) =>
                field.onChange([...form.getValues("mediaKeys"), ...addedKeys])
              }
              onRemove={(removedKey) => {
                field.onChange(field.value.filter((key) => key !== removedKey));
                releasePhotos(session, [removedKey]);
              }}
            />
          )}
        />
        <AudienceField
          audience={audience}
          groupId={groupId}
          isLocked={isAudienceLocked}
          onChange={changeAudience}
        />
        <OfflineNotice message={t("posts.form.offline")} />
      </FormBody>
    </Screen>
  );
}
