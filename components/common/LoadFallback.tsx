import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LoadState } from "@/hooks/usePull";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { SkeletonCard } from "./SkeletonCard";
import { UnavailableState } from "./UnavailableState";

interface Props {
  loadState: LoadState;
  skeleton?: ReactNode;
  isCompact?: boolean;
  /** The EmptyState of a list. A detail screen omits it: its loaded but absent row is "no longer available". */
  children?: ReactNode;
}

/** What a screen shows when it has no stored data. */
export function LoadFallback({
  loadState,
  skeleton = <SkeletonCard />,
  isCompact,
  children = <UnavailableState />,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { status, refresh, isRefreshing } = loadState;

  switch (status) {
    case "loading":
      return skeleton;
    case "loaded":
      return children;
    case "unavailable":
      return <UnavailableState />;
    case "offline":
    case "error":
      return (
        <EmptyState
          icon={status === "offline" ? CloudSlashIcon : WarningCircleIcon}
          title={t(`common.states.${status}.title`)}
          message={t(`common.states.${status}.message`)}
          isCompact={isCompact}
        >
          <Button
            label={t("common.actions.retry")}
            variant="secondary"
            size={isCompact ? "small" : "regular"}
            isLoading={isRefreshing}
            onPress={refresh}
          />
        </EmptyState>
      );
  }
}
