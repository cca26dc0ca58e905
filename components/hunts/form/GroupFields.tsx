import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RoundButton } from "@/components/common/RoundButton";
import { SwitchRow } from "@/components/common/SwitchRow";
import { GroupPickerSheet } from "@/components/groups/GroupPickerSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { HuntDayFormValues } from "@/lib/validation/hunts";
import { getActiveGroups } from "@/services/database/queries/groups";

/** The group, and the community event switch, which needs one. */
export function GroupFields({
  control,
}: {
  control: Control<HuntDayFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value: groupId, onChange: setGroupId } = useController({
    control,
    name: "groupId",
  }).field;
  const { value: isCommunityEvent, onChange: setIsCommunityEvent } =
    useController({ control, name: "isCommunityEvent" }).field;
  const group = useDatabaseQuery(getActiveGroups).find(
    ({ id }) => id === groupId,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function clearGroup(): void {
    setIsCommunityEvent(false);
    setGroupId(null);
  }

  return (
    <>
      <ListRow
        title={t("hunts.form.group")}
        subtitle={
          group?.name ??
          t(groupId ? "hunts.form.noAccess" : "hunts.form.noGroup")
        }
        leading={<IconTile icon={UsersThreeIcon} />}
        action={
          groupId !== null && (
            <RoundButton
              icon={XIcon}
              size={36}
              label={t("hunts.form.clearGroup")}
              onPress={clearGroup}
            />
          )
        }
        onPress={() => setIsSheetVisible(true)}
      />
      {groupId !== null && (
        <SwitchRow
          title={t("hunts.form.communityEvent")}
          subtitle={t("hunts.form.communityEventDetail")}
          value={isCommunityEvent}
          onChange={setIsCommunityEvent}
        />
      )}
      <GroupPickerSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        selectedGroupId={groupId}
        onSelect={({ id }) => setGroupId(id)}
      />
    </>
  );
}
