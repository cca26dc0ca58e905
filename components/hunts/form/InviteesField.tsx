import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { Field } from "@/components/common/Field";
import { Touchable } from "@/components/common/Touchable";
import { InviteButtons } from "@/components/hunts/InviteButtons";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { joinDetails } from "@/lib/formatting";
import type { HuntDayFormValues } from "@/lib/validation/hunts";
import { colors, radii, sizes, spacing } from "@/theme";

const COLLAPSED_CHIP_COUNT = 5;
const MIN_COLLAPSIBLE_COUNT = 8;

export function InviteesField({
  control,
}: {
  control: Control<HuntDayFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value: invitees, onChange } = useController({
    control,
    name: "invitees",
  }).field;
  const runGuardedAction = useDoubleTapGuard();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = invitees.length >= MIN_COLLAPSIBLE_COUNT;
  // The last ones, so that the user sees those just added.
  const visibleInvitees =
    isCollapsible && !isExpanded
      ? invitees.slice(-COLLAPSED_CHIP_COUNT)
      : invitees;

  return (
    <Field
      label={joinDetails(
        t("hunts.invitees.title"),
        invitees.length > 0 && String(invitees.length),
      )}
    >
      <InviteButtons
        inviteeIds={invitees.map(({ id }) => id)}
        onInvite={(hunters) => onChange([...invitees, ...hunters])}
      />
      {invitees.length > 0 && (
        <View style={styles.chips}>
          {visibleInvitees.map((invitee) => (
            <Touchable
              key={invitee.id}
              aria-label={t("hunts.invitees.removeNamed", {
                name: invitee.displayName,
              })}
              hitSlop={4}
              onPress={() =>
                runGuardedAction(() =>
                  onChange(invitees.filter(({ id }) => id !== invitee.id)),
                )
              }
              style={styles.chip}
            >
              <AppText
                variant="label"
                color="primary"
                numberOfLines={1}
                style={styles.name}
              >
                {invitee.displayName}
              </AppText>
              <View>
                <XIcon size={14} weight="bold" color={colors.primary} />
              </View>
            </Touchable>
          ))}
          {isCollapsible && (
            <Chip
              label={
                isExpanded
                  ? t("hunts.invitees.showFewer")
                  : t("hunts.invitees.showOthers", {
                      inviteeCount: invitees.length - COLLAPSED_CHIP_COUNT,
                    })
              }
              onPress={() => runGuardedAction(() => setIsExpanded(!isExpanded))}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.gap,
    paddingTop: 4,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.primarySoft,
  },
  name: { flexShrink: 1 },
});
