import { useLocalSearchParams } from "expo-router";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { HunterCard } from "@/components/friends/HunterCard";
import { HunterMenu } from "@/components/friends/HunterMenu";
import { HunterPosts } from "@/components/friends/HunterPosts";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import { usePull } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import { isUserBlocked } from "@/services/database/queries/blocks";
import { findUser } from "@/services/database/queries/users";
import { createHunterPull } from "@/services/sync/features/friends";

export default function HunterScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwnPage = useSession().userId === userId;
  const loadState = usePull(createHunterPull(userId));
  const hunter = useDatabaseQuery(findUser, userId);
  const isBlocked = useDatabaseQuery(isUserBlocked, userId);
  const runOperation = useGuardedOperationRunner();

  if (!hunter || (loadState.status === "unavailable" && !isBlocked)) {
    return (
      <Screen>
        <ScreenHeader />
        <CardStack>
          <LoadFallback loadState={loadState} />
        </CardStack>
      </Screen>
    );
  }

  const card = (
    <HunterCard
      hunter={hunter}
      isBlocked={isBlocked}
      runOperation={runOperation}
    />
  );
  return (
    <Screen hasHero>
      <ScreenHeader
        action={
          !isOwnPage && <HunterMenu hunter={hunter} isBlocked={isBlocked} />
        }
      />
      {isBlocked ? (
        <ScrollView>
          {card}
          <EmptyState
            icon={ProhibitIcon}
            title={t("friends.blocked.page.title")}
            message={t("friends.blocked.page.message")}
          />
        </ScrollView>
      ) : (
        <HunterPosts
          hunter={hunter}
          card={card}
          onRefresh={loadState.refresh}
        />
      )}
    </Screen>
  );
}
