import { MegaphoneSimpleIcon } from "phosphor-react-native/src/icons/MegaphoneSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RoundButton } from "@/components/common/RoundButton";
import { useUnsentLabel } from "@/hooks/rosters/useUnsentLabel";
import { useLocale } from "@/hooks/useLocale";
import { capitalizeText, formatTime, joinDetails } from "@/lib/formatting";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { DriveSession } from "@/services/database/schema/rosters";

interface Props {
  driveSession: DriveSession;
  timeZone: string;
  onDelete: (() => void) | undefined;
}

export function DriveSessionRow({
  driveSession,
  timeZone,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const unsentLabel = useUnsentLabel(
    rosterTables.driveSessions.getEntityKey(driveSession),
  );
  const { driveName, startedAt, endedAt } = driveSession;

  return (
    <ListRow
      title={driveName}
      subtitle={capitalizeText(
        joinDetails(
          t("rosters.drives.soundedAt", {
            time: formatTime(startedAt, locale, timeZone),
          }),
          endedAt &&
            t("rosters.drives.endedAt", {
              time: formatTime(endedAt, locale, timeZone),
            }),
          unsentLabel,
        ),
      )}
      leading={
        <IconTile
          icon={MegaphoneSimpleIcon}
          tone={endedAt ? "neutral" : "accent"}
        />
      }
      action={
        onDelete && (
          <RoundButton
            icon={TrashIcon}
            label={t("rosters.drives.delete", { name: driveName })}
            onPress={onDelete}
          />
        )
      }
    />
  );
}
