import type { Icon } from "phosphor-react-native";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { IdentificationCardIcon } from "phosphor-react-native/src/icons/IdentificationCard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Badge } from "@/components/common/Badge";
import { ListRow } from "@/components/common/ListRow";
import { Touchable } from "@/components/common/Touchable";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { joinDetails } from "@/lib/formatting";
import type {
  RollCallFields,
  RosterPerson,
} from "@/services/database/queries/rosters";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { colors, radii, sizes } from "@/theme";

const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;

interface CheckboxProps {
  icon: Icon;
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function IconCheckbox({
  icon: CheckboxIcon,
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isRepeatable
      onPress={() => onChange(!isChecked)}
      hitSlop={2}
      style={[styles.checkbox, isChecked && styles.checked]}
    >
      <CheckboxIcon
        size={22}
        weight={isChecked ? "bold" : "regular"}
        color={isChecked ? colors.surface : colors.stalePosition}
      />
    </Touchable>
  );
}

interface Props {
  huntDayId: string;
  person: RosterPerson;
  isEditable: boolean;
  onPress: () => void;
  onChange: (changes: Partial<RollCallFields>) => void;
}

export function RollCallRow({
  huntDayId,
  person,
  isEditable,
  onPress,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const syncStatus = useSyncStatus(
    rosterTables.entries.getEntityKey({ huntDayId, personId: person.id }),
  );
  const { displayName, attendance, isGuest } = person;
  const avatar = <Avatar user={person} size={36} />;
  const description = joinDetails(
    t(`rosters.roles.${person.role}`),
    isGuest && t("rosters.rollCall.withoutApp"),
  );

  if (!isEditable) {
    return (
      <ListRow
        title={displayName}
        subtitle={description}
        leading={avatar}
        trailing={
          <Badge
            label={t(`rosters.attendance.${attendance}`)}
            tone={attendance === "present" ? "primary" : "neutral"}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={displayName}
      titleColor={attendance === "absent" ? "textSecondary" : "text"}
      subtitle={joinDetails(
        attendance === "absent" ? t("rosters.attendance.absent") : description,
        !isGuest && !person.isParticipant && t("rosters.rollCall.notAccepted"),
        syncStatus.state === "failed" && t("rosters.unsent.failed"),
      )}
      leading={width >= MIN_WINDOW_WIDTH_FOR_AVATAR && avatar}
      onPress={onPress}
      action={
        <>
          <IconCheckbox
            icon={IdentificationCardIcon}
            label={t("rosters.rollCall.licenceLabel", { name: displayName })}
            isChecked={person.isLicenceChecked}
            onChange={(isLicenceChecked) => onChange({ isLicenceChecked })}
          />
          <IconCheckbox
            icon={CheckIcon}
            label={t("rosters.rollCall.presentLabel", { name: displayName })}
            isChecked={attendance === "present"}
            onChange={(isPresent) =>
              onChange({ attendance: isPresent ? "present" : "unknown" })
            }
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
  checked: {
    borderStyle: "solid",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
