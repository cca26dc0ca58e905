import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Badge } from "@/components/common/Badge";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { OperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { capitalizeText } from "@/lib/formatting";
import { getBlockKey } from "@/services/database/queries/blocks";
import {
  findFriendshipState,
  getFriendshipKey,
} from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import { spacing } from "@/theme";

import { FriendshipActions } from "./FriendshipActions";

interface Props {
  hunter: User;
  isBlocked: boolean;
  /** Owned by the screen, since a change of `isBlocked` remounts the card. */
  runOperation: OperationRunner;
}

/** The top of a hunter's page: who they are to the user, and the next step. */
export function HunterCard({
  hunter,
  isBlocked,
  runOperation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const state = useDatabaseQuery(findFriendshipState, hunter.id);
  const syncStatus = useSyncStatus(
    isBlocked ? getBlockKey(hunter.id) : getFriendshipKey(hunter.id),
  );

  function renderActions(): ReactNode {
    if (hunter.id === userId) {
      return (
        <Button
          size="small"
          variant="secondary"
          label={t("friends.page.editProfile")}
          onPress={() => router.push("/account/edit")}
        />
      );
    }
    if (syncStatus.state === "failed") {
      return <SyncFailure item={syncStatus.failedItem} />;
    }
    return (
      <FriendshipActions
        hunter={hunter}
        state={isBlocked ? "blocked" : state}
        runOperation={runOperation}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar user={hunter} size={76} />
        <View style={styles.texts}>
          <AppText role="heading" variant="cardTitle">
            {hunter.displayName}
          </AppText>
          <View style={styles.details}>
            {hunter.country && (
              <AppText color="textSecondary">
                {t(`common.countries.${hunter.country}`)}
              </AppText>
            )}
            <SyncBadge state={syncStatus.state}>
              {state && (
                <Badge
                  label={capitalizeText(t(`friends.states.${state}`))}
                  tone={state === "accepted" ? "primary" : "neutral"}
                />
              )}
            </SyncBadge>
          </View>
        </View>
      </View>
      {renderActions()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginHorizontal: spacing.cardMargin },
  // A name that does not fit on one line beside the avatar moves below it.
  identity: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 14,
  },
  texts: { maxWidth: "100%", gap: 4 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    rowGap: 4,
  },
});
