import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { DiscardDraftButton } from "@/components/common/DiscardDraftButton";
import { Field } from "@/components/common/Field";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { ObservationCategoryField } from "@/components/observations/ObservationCategoryField";
import { ObservationPhotoField } from "@/components/observations/ObservationPhotoField";
import { ObservationPositionField } from "@/components/observations/ObservationPositionField";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useObservationForm } from "@/hooks/observations/useObservationForm";
import { navigateBack } from "@/lib/navigation";
import {
  findMissingInput,
  hasUserInput,
  MAX_DESCRIPTION_LENGTH,
} from "@/lib/validation/observation";
import { spacing } from "@/theme";

export default function NewObservationScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useObservationForm(() => router.dismissTo("/observations"));
  const missingInput = findMissingInput(form.values);

  function discardAndClose(): void {
    form.discardDraft();
    navigateBack();
  }

  const footer = (
    <>
      <AppText
        variant="label"
        color="textSecondary"
        isCentered
        aria-live="polite"
      >
        {t(
          missingInput
            ? `observations.form.missing.${missingInput}`
            : "observations.form.recipients",
        )}
      </AppText>
      <Button
        label={t("common.actions.send")}
        isDisabled={missingInput !== null}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t("observations.form.title")}
        backKind="close"
        hasOfflineBanner={false}
        action={
          hasUserInput(form.values) && (
            <DiscardDraftButton
              message={t("observations.discardMessage")}
              onDiscard={discardAndClose}
            />
          )
        }
      />
      <FormBody footer={footer}>
        <OfflineNotice />
        <ObservationCategoryField control={form.control} />
        <ObservationPositionField
          position={form.values.position}
          isFollowingGps={form.isFollowingGps}
          onConfirm={form.confirmPosition}
          onFollowGps={form.followGps}
        />
        <Field label={t("observations.form.descriptionAndPhoto")}>
          <View style={styles.details}>
            <View style={styles.description}>
              <FormTextField
                control={form.control}
                name="description"
                label={t("observations.form.description")}
                isLabelHidden
                placeholder={t("observations.form.descriptionHint")}
                maxLength={MAX_DESCRIPTION_LENGTH}
                multiline
              />
            </View>
            <View style={styles.photo}>
              <ObservationPhotoField
                mediaKey={form.values.mediaKey}
                onChange={form.replacePhoto}
              />
            </View>
          </View>
        </Field>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", gap: spacing.gap },
  description: { flex: 7 },
  photo: { flex: 3, maxHeight: 140 },
});
