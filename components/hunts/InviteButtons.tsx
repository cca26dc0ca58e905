import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { HunterPickerSheet } from "@/components/accounts/HunterPickerSheet";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { GroupPickerSheet } from "@/components/groups/GroupPickerSheet";
import { useSession } from "@/hooks/useSession";
import { MAX_INVITEE_COUNT } from "@/lib/validation/hunts";
import { getGroupMembers } from "@/services/database/queries/groups";
import type { User } from "@/services/database/schema/accounts";
import type { Group } from "@/services/database/schema/groups";
import { showToast } from "@/stores/toastStore";

interface Props {
  inviteeIds: string[];
  /** Guests count towards the participant limit. */
  guestCount?: number;
  /** Receives hunters who are not invited yet, and only if they fit within the participant limit. */
  onInvite: (hunters: User[]) => void;
}

export function InviteButtons({
  inviteeIds,
  guestCount = 0,
  onInvite,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { database, userId } = useSession();
  const [openSheet, setOpenSheet] = useState<"hunters" | "group" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const exceedsLimit = (hunters: User[]): boolean =>
    inviteeIds.length + guestCount + hunters.length > MAX_INVITEE_COUNT;

  function inviteSelection(hunters: User[]): void {
    if (exceedsLimit(hunters)) {
      showToast(t("hunts.errors.too_many_participants"));
    } else {
      onInvite(hunters);
    }
  }

  function inviteGroup(group: Group): void {
    const members = getGroupMembers(database, group.id, "active");
    const newInvitees = members.filter(
      ({ id }) => id !== userId && !inviteeIds.includes(id),
    );
    if (
      group.memberCount - 1 > MAX_INVITEE_COUNT ||
      exceedsLimit(newInvitees)
    ) {
      showToast(t("hunts.errors.too_many_participants"));
    } else if (members.length < group.memberCount) {
      showToast(t("hunts.invitees.membersMissing"));
    } else {
      onInvite(newInvitees);
      showToast(t("hunts.invitees.groupAdded", { count: newInvitees.length }));
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon={UserPlusIcon}
          label={t("hunts.invitees.hunters")}
          accessibilityLabel={t("hunts.invitees.inviteHunters")}
          onPress={() => setOpenSheet("hunters")}
        />
        <Button
          size="small"
          variant="secondary"
          icon={UsersThreeIcon}
          label={t("hunts.invitees.group")}
          accessibilityLabel={t("hunts.invitees.inviteGroup")}
          onPress={() => setOpenSheet("group")}
        />
      </ButtonRow>
      <HunterPickerSheet
        isVisible={openSheet === "hunters"}
        onClose={closeSheet}
        title={t("hunts.invitees.inviteHunters")}
        excludedUserIds={inviteeIds}
        onConfirm={inviteSelection}
      />
      <GroupPickerSheet
        isVisible={openSheet === "group"}
        onClose={closeSheet}
        onSelect={inviteGroup}
      />
    </>
  );
}
