import { FlagCheckeredIcon } from "phosphor-react-native/src/icons/FlagCheckered";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { NavigationArrowIcon } from "phosphor-react-native/src/icons/NavigationArrow";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { Notice } from "@/components/common/Notice";
import { RowGroup } from "@/components/common/RowGroup";
import { Sheet } from "@/components/common/Sheet";
import { SwitchRow } from "@/components/common/SwitchRow";
import { RosterRows } from "@/components/rosters/RosterRows";
import { SummaryRow } from "@/components/summary/SummaryRow";
import { usePositionSharing } from "@/hooks/live/usePositionSharing";
import { useSession } from "@/hooks/useSession";
import type { Coordinate } from "@/lib/geometry/types";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { endHunt } from "@/services/operations/huntDays";

import { ParticipantList } from "./ParticipantList";

interface Props {
  hunt: LiveHunt;
  isVisible: boolean;
  onClose: () => void;
  onPositionPress: (coordinate: Coordinate) => void;
}

/** The participants, the sharing switch and, for the organiser, "End hunt". */
export function ParticipantsSheet({
  hunt,
  isVisible,
  onClose,
  onPositionPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { permission, isSharing, requestSharing, pauseSharing } =
    usePositionSharing(hunt);
  const [endDialogState, setEndDialogState] = useState<
    "hidden" | "requested" | "visible"
  >("hidden");

  function requestEndDialog(): void {
    setEndDialogState("requested");
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onDismissed={() =>
          endDialogState === "requested" && setEndDialogState("visible")
        }
        title={t("live.participants.title")}
        footer={
          <>
            {permission !== "blocked" && hunt.sharing !== "unanswered" && (
              <SwitchRow
                title={t("live.participants.sharing")}
                leading={<IconTile icon={NavigationArrowIcon} size={40} />}
                value={isSharing}
                onChange={isSharing ? pauseSharing : requestSharing}
              />
            )}
            {hunt.ownStatus === "organiser" && (
              <Button
                label={t("live.end.action")}
                variant="destructive"
                icon={FlagCheckeredIcon}
                onPress={requestEndDialog}
              />
            )}
          </>
        }
      >
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message={t("live.participants.caution")}
        />
        <ParticipantList
          huntDayId={hunt.id}
          onPositionPress={onPositionPress}
        />
        <RosterRows
          huntDay={hunt}
          canPrepare={hunt.ownStatus === "organiser"}
          isOutlined
          onBeforeNavigate={onClose}
        />
        <RowGroup isOutlined>
          <SummaryRow huntDayId={hunt.id} onBeforeNavigate={onClose} />
        </RowGroup>
      </Sheet>
      <ConfirmDialog
        isVisible={endDialogState === "visible"}
        onClose={() => setEndDialogState("hidden")}
        onConfirm={() => endHunt(session, hunt.id)}
        icon={FlagCheckeredIcon}
        title={t("live.end.title")}
        message={t("live.end.message", { count: hunt.acceptedCount + 1 })}
        confirmLabel={t("live.end.confirm")}
        cancelLabel={t("live.end.cancel")}
      />
    </>
  );
}
