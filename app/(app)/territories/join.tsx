import { useLocalSearchParams } from "expo-router";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { LinkBreakIcon } from "phosphor-react-native/src/icons/LinkBreak";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { useLinkRedemption } from "@/hooks/territories/useLinkRedemption";
import { navigateBack } from "@/lib/navigation";
import { translateErrorCode } from "@/locales";
import type { Failure } from "@/services/api/errors";

interface FailureProps {
  failure: Failure;
  onRetry: () => void;
}

function RedemptionFailure({
  failure: { kind, code },
  onRetry,
}: FailureProps): ReactNode {
  const { t } = useTranslation();
  if (kind === "refused") {
    // A truncated link has an id that is not a UUID.
    const reason = code === "invalid_input" ? "link_not_found" : code;
    return (
      <EmptyState
        icon={LinkBreakIcon}
        title={t("territories.landing.refusedTitle")}
        message={translateErrorCode(reason)}
      >
        <Button
          variant="secondary"
          label={t("common.states.unavailable.action")}
          onPress={navigateBack}
        />
      </EmptyState>
    );
  }
  const isOffline = kind === "unreachable";
  return (
    <EmptyState
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      title={t(
        isOffline
          ? "territories.landing.offlineTitle"
          : "common.states.error.title",
      )}
      message={
        isOffline
          ? t("territories.landing.offlineMessage")
          : translateErrorCode(code)
      }
    >
      <Button
        variant="secondary"
        label={t("common.actions.retry")}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

export default function JoinTerritoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const { failure, retryRedemption } = useLinkRedemption(linkId);

  return (
    <Screen>
      <ScreenHeader title={t("territories.landing.title")} backKind="close" />
      <CardStack>
        {failure ? (
          <RedemptionFailure failure={failure} onRetry={retryRedemption} />
        ) : (
          <SkeletonCard />
        )}
      </CardStack>
    </Screen>
  );
}
