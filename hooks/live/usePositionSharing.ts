import { useEffect } from "react";

import { useNotificationPermission } from "@/hooks/alerts/useNotificationPermission";
import { useLocationPermission } from "@/hooks/map/useLocationPermission";
import { useSession } from "@/hooks/useSession";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import {
  isLocationPermitted,
  type LocationPermission,
} from "@/services/device/interfaces/positionProvider";
import { pauseSharing, startSharing } from "@/services/operations/live";

interface PositionSharing {
  permission: LocationPermission | null;
  /** The user has agreed to share, and the system allows it. */
  isSharing: boolean;
  /** Shows the system's prompts, if any remain. */
  requestSharing: () => void;
  pauseSharing: () => void;
}

export function usePositionSharing(hunt: LiveHunt): PositionSharing {
  const session = useSession();
  const { locationTask, crashReporter } = session.adapters;
  const { permission, isPermitted, requestPermission } =
    useLocationPermission();
  const notifications = useNotificationPermission();

  useEffect(() => {
    if (isPermitted) {
      session.live.applyActiveHunts();
    }
  }, [session, isPermitted]);

  async function startSharingWithPermissions(): Promise<void> {
    startSharing(session, hunt.id);
    if (isLocationPermitted(await requestPermission())) {
      await locationTask.requestBackgroundPermission();
    }
    await notifications.requestPermission();
  }

  return {
    permission,
    isSharing: hunt.sharing === "on" && isPermitted,
    requestSharing: () =>
      void startSharingWithPermissions().catch(crashReporter.reportError),
    pauseSharing: () => pauseSharing(session, hunt.id),
  };
}
