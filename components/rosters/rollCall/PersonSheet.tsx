import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { Sheet } from "@/components/common/Sheet";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import type {
  RollCallFields,
  RosterPerson,
} from "@/services/database/queries/rosters";
import { removeGuest } from "@/services/operations/rosters";

import { RoleField } from "./RoleField";

const ATTENDANCES = ["present", "absent", "unknown"] as const;

interface Props {
  huntDayId: string;
  person: RosterPerson;
  isVisible: boolean;
  onClose: () => void;
  onChange: (changes: Partial<RollCallFields>) => void;
}

export function PersonSheet({
  huntDayId,
  person,
  isVisible,
  onClose,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const [removalState, setRemovalState] = useState<
    "hidden" | "requested" | "visible"
  >("hidden");

  function requestRemoval(): void {
    setRemovalState("requested");
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onDismissed={() =>
          removalState === "requested" && setRemovalState("visible")
        }
        title={person.displayName}
        footer={
          <ButtonRow>
            {person.isGuest && (
              <Button
                label={t("rosters.guest.remove")}
                variant="destructive"
                onPress={requestRemoval}
              />
            )}
            <Button label={t("rosters.rollCall.done")} onPress={onClose} />
          </ButtonRow>
        }
      >
        <SegmentedControl
          isLarge
          options={ATTENDANCES.map((value) => ({
            value,
            label: t(`rosters.attendance.${value}`),
          }))}
          value={person.attendance}
          onChange={(attendance) => onChange({ attendance })}
        />
        <RoleField
          value={person.role}
          onChange={(role) => onChange({ role })}
        />
        <SwitchRow
          title={t("rosters.rollCall.licenceChecked")}
          subtitle={t("rosters.rollCall.licenceHint")}
          value={person.isLicenceChecked}
          onChange={(isLicenceChecked) => onChange({ isLicenceChecked })}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={removalState === "visible"}
        onClose={() => setRemovalState("hidden")}
        onConfirm={() =>
          runOperation((session) => removeGuest(session, huntDayId, person))
        }
        icon={UserMinusIcon}
        title={t("rosters.guest.removeTitle", { name: person.displayName })}
        message={t("rosters.guest.removeMessage")}
        confirmLabel={t("rosters.guest.remove")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
