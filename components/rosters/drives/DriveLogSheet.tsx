import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Field } from "@/components/common/Field";
import { Notice } from "@/components/common/Notice";
import { RowGroup } from "@/components/common/RowGroup";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { getDrives } from "@/services/database/queries/drives";
import {
  findOpenSession,
  getDriveSessions,
} from "@/services/database/queries/driveSessions";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { getCurrentPlanDriveIds } from "@/services/database/queries/standPlans";
import type { DriveSession } from "@/services/database/schema/rosters";
import {
  deleteDriveSession,
  recordDriveEnd,
  recordDriveStart,
} from "@/services/operations/drives";

import { DriveSessionRow } from "./DriveSessionRow";

interface Props {
  hunt: HuntDayView;
  isVisible: boolean;
  onClose: () => void;
}

export function DriveLogSheet({ hunt, isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const drives = useDatabaseQuery(getDrives, hunt.id);
  const driveSessions = useDatabaseQuery(getDriveSessions, hunt.id);
  const plannedDriveId = useDatabaseQuery(getCurrentPlanDriveIds, hunt.id).at(
    0,
  );
  const [selectedDriveId, setSelectedDriveId] = useState<string | null>(null);
  const [sessionToDelete, setSessionToDelete] = useState<DriveSession | null>(
    null,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const isOrganiser = hunt.ownStatus === "organiser";
  const openSession = findOpenSession(driveSessions);
  const nextDrive =
    drives.find(({ id }) => id === (selectedDriveId ?? plannedDriveId)) ??
    drives[0];

  function recordHornSignal(): void {
    runOperation((session) =>
      openSession
        ? recordDriveEnd(session, openSession)
        : recordDriveStart(session, hunt.id, nextDrive),
    );
    setSelectedDriveId(null);
    onClose();
  }

  function requestDeletion(driveSession: DriveSession): void {
    setSessionToDelete(driveSession);
    onClose();
  }

  function closeDialog(): void {
    setIsDialogVisible(false);
    setSessionToDelete(null);
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onDismissed={() => setIsDialogVisible(sessionToDelete !== null)}
        title={t("rosters.drives.title")}
        footer={
          isOrganiser && (
            <Button
              label={t(
                openSession
                  ? "rosters.drives.recordEnd"
                  : "rosters.drives.recordStart",
              )}
              variant="accent"
              size="large"
              onPress={recordHornSignal}
            />
          )
        }
      >
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message={t("rosters.drives.caution")}
        />
        <RowGroup isOutlined>
          {driveSessions.map((driveSession) => (
            <DriveSessionRow
              key={driveSession.id}
              driveSession={driveSession}
              timeZone={hunt.timeZone}
              onDelete={
                isOrganiser ? () => requestDeletion(driveSession) : undefined
              }
            />
          ))}
        </RowGroup>
        {isOrganiser && !openSession && drives.length > 1 && (
          <Field label={t("rosters.drives.choose")}>
            <RowGroup isOutlined>
              {drives.map(({ id, name }) => (
                <SelectableRow
                  key={id}
                  role="radio"
                  title={name}
                  isSelected={id === nextDrive.id}
                  onPress={() => setSelectedDriveId(id)}
                />
              ))}
            </RowGroup>
          </Field>
        )}
      </Sheet>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={closeDialog}
        onConfirm={() =>
          sessionToDelete &&
          runOperation((session) =>
            deleteDriveSession(session, sessionToDelete),
          )
        }
        icon={TrashIcon}
        title={t("rosters.drives.deleteTitle")}
        message={t("rosters.drives.deleteMessage")}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
