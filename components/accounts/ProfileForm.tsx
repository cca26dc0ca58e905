import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { type ReactNode, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { FormBody } from "@/components/common/FormBody";
import { FormTextField } from "@/components/common/FormTextField";
import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import { PhotoSourceSheet } from "@/components/common/PhotoSourceSheet";
import { RoundButton } from "@/components/common/RoundButton";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useLocale } from "@/hooks/useLocale";
import { useProfile } from "@/hooks/useProfile";
import { useSession } from "@/hooks/useSession";
import {
  COUNTRIES,
  MAX_DISPLAY_NAME_LENGTH,
  profileFormSchema,
  type ProfileFormValues,
} from "@/lib/validation/profile";
import { updateProfile } from "@/services/operations/profile";
import { releasePhotos } from "@/services/photos/photoFiles";
import { colors } from "@/theme";

const COUNTRY_FLAGS = { FR: "🇫🇷", CH: "🇨🇭", BE: "🇧🇪" };
// In a narrower window, "Switzerland" breaks inside the word.
const MIN_SINGLE_ROW_WIDTH = 320;

interface Props {
  submitLabel: string;
  header?: ReactNode;
  onSaved?: () => void;
}

/** The one form for profile setup and profile editing. */
export function ProfileForm({
  submitLabel,
  header,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const profile = useProfile();
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const countryColumnCount =
    width / fontScale >= MIN_SINGLE_ROW_WIDTH ? COUNTRIES.length : 2;
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);
  const { form, submitForm } = useDraftForm<ProfileFormValues>({
    draftKey: "profile",
    schema: profileFormSchema,
    defaultValues: {
      displayName: profile.displayName,
      country: profile.country ?? "FR",
      photoKey: profile.photoKey,
    },
    onSubmit(values) {
      updateProfile(session, { ...values, locale });
      onSaved?.();
    },
  });
  const [displayName, photoKey] = useWatch({
    control: form.control,
    name: ["displayName", "photoKey"],
  });

  function replacePhoto(mediaKey: string | null): void {
    if (photoKey) {
      releasePhotos(session, [photoKey]);
    }
    form.setValue("photoKey", mediaKey);
  }

  return (
    <>
      <FormBody footer={<Button label={submitLabel} onPress={submitForm} />}>
        {header}
        <View style={styles.avatar}>
          <Avatar user={{ id: profile.id, displayName, photoKey }} size={112} />
          <RoundButton
            icon={CameraIcon}
            label={t("accounts.form.choosePhoto")}
            isPrimary
            onPress={() => setIsPhotoSheetVisible(true)}
            style={styles.photoButton}
          />
        </View>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t("accounts.form.displayName")}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
        />
        <Controller
          control={form.control}
          name="country"
          render={({ field }) => (
            <Field label={t("accounts.form.country")}>
              <OptionGrid columnCount={countryColumnCount}>
                {COUNTRIES.map((country) => (
                  <OptionTile
                    key={country}
                    label={t(`common.countries.${country}`)}
                    isSelected={field.value === country}
                    onPress={() => field.onChange(country)}
                  >
                    <AppText variant="screenTitle">
                      {COUNTRY_FLAGS[country]}
                    </AppText>
                  </OptionTile>
                ))}
              </OptionGrid>
            </Field>
          )}
        />
      </FormBody>
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
        maxCount={1}
        onPicked={([mediaKey]) => replacePhoto(mediaKey)}
        onRemove={photoKey ? () => replacePhoto(null) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: "center", marginVertical: 16 },
  photoButton: {
    position: "absolute",
    right: -6,
    bottom: -4,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
