import type { Icon } from "phosphor-react-native";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RoundButton } from "@/components/common/RoundButton";
import { useDownloadDescription } from "@/hooks/map/useDownloadDescription";
import { useSession } from "@/hooks/useSession";
import type {
  DownloadState,
  LayerDownload,
} from "@/services/maps/layerDownloads";
import {
  discardOfflineMap,
  pauseOfflineMap,
  resumeOfflineMap,
} from "@/services/operations/offlineMaps";
import { colors, radii, type Tone } from "@/theme";

const ACTION_ICONS = {
  pause: PauseIcon,
  resume: PlayIcon,
  retry: ArrowClockwiseIcon,
  update: ArrowClockwiseIcon,
  cancel: XIcon,
  delete: TrashIcon,
};

type Action = keyof typeof ACTION_ICONS;

const STATE_APPEARANCES: Record<
  DownloadState,
  { icon: Icon; tone: Tone; actions: Action[] }
> = {
  queued: {
    icon: DownloadSimpleIcon,
    tone: "accent",
    actions: ["pause", "cancel"],
  },
  paused: {
    icon: DownloadSimpleIcon,
    tone: "neutral",
    actions: ["resume", "cancel"],
  },
  failed: { icon: WarningIcon, tone: "danger", actions: ["retry", "cancel"] },
  complete: { icon: CheckIcon, tone: "primary", actions: ["delete"] },
  partial: { icon: CheckIcon, tone: "accent", actions: ["delete"] },
  outdated: {
    icon: WarningIcon,
    tone: "accent",
    actions: ["update", "delete"],
  },
};

interface Props {
  download: LayerDownload;
  /** Replaces the layer's name. */
  title?: string;
  onUpdate: () => void;
}

/** One layer's offline map, with its progress and what its state allows. */
export function DownloadRow({ download, title, onUpdate }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const description = useDownloadDescription(download);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { icon, tone, actions } = STATE_APPEARANCES[download.state];
  const layerName = t(`maps.layers.${download.layer}`);
  const completedPercent = Math.round(download.completedFraction * 100);

  const actionHandlers: Record<Action, () => void> = {
    pause: () => pauseOfflineMap(session, download.id),
    resume: () => resumeOfflineMap(session, download.id),
    retry: () => resumeOfflineMap(session, download.id),
    update: onUpdate,
    cancel: () => discardOfflineMap(session, download.id),
    delete: () => setIsDialogVisible(true),
  };

  return (
    <View>
      <ListRow
        title={title ?? layerName}
        subtitle={description}
        leading={<IconTile icon={icon} tone={tone} weight="bold" />}
        action={
          <View style={styles.actions}>
            {actions.map((action) => (
              <RoundButton
                key={action}
                icon={ACTION_ICONS[action]}
                label={t(`maps.offline.actions.${action}`, { layerName })}
                onPress={actionHandlers[action]}
                style={styles.action}
              />
            ))}
          </View>
        }
      />
      {(download.state === "queued" || download.state === "paused") &&
        completedPercent > 0 && (
          <View
            accessible
            role="progressbar"
            aria-label={layerName}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={completedPercent}
            style={styles.track}
          >
            <View
              style={[styles.progress, { width: `${completedPercent}%` }]}
            />
          </View>
        )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => discardOfflineMap(session, download.id)}
        icon={TrashIcon}
        title={t("maps.offline.deleteTitle")}
        message={t("maps.offline.deleteMessage", { layerName })}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", marginRight: -10 },
  action: { borderWidth: 0 },
  track: {
    height: 6,
    marginLeft: 48,
    marginTop: -2,
    marginBottom: 12,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  progress: {
    flex: 1,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
