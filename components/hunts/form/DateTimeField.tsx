import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Field } from "@/components/common/Field";
import { Sheet } from "@/components/common/Sheet";
import { Touchable } from "@/components/common/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { useServices } from "@/hooks/useServices";
import { joinDetails } from "@/lib/formatting";
import type { DateTimePickerOptions } from "@/services/device/interfaces/dateTimePicker";
import { colors, radii, sizes } from "@/theme";

interface Props extends Omit<DateTimePickerOptions, "locale"> {
  label: string;
  formattedValue: string;
}

export function DateTimeField({
  label,
  formattedValue,
  ...options
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { openDialog, InlinePicker } = useServices().adapters.dateTimePicker;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const FieldIcon = options.mode === "date" ? CalendarBlankIcon : ClockIcon;
  const closeSheet = (): void => setIsSheetVisible(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (openDialog) {
      openDialog({ ...options, locale });
    } else {
      setIsSheetVisible(true);
    }
  }

  return (
    <>
      <Field label={label}>
        <Touchable
          aria-label={joinDetails(label, formattedValue)}
          onPress={openPicker}
          style={styles.frame}
        >
          <FieldIcon size={20} color={colors.primary} />
          <AppText style={styles.value}>{formattedValue}</AppText>
        </Touchable>
      </Field>
      {!openDialog && (
        <Sheet
          isVisible={isSheetVisible}
          onClose={closeSheet}
          title={label}
          footer={
            <Button label={t("hunts.form.confirm")} onPress={closeSheet} />
          }
        >
          <InlinePicker {...options} locale={locale} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  value: { flex: 1 },
});
