import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar } from "@/components/common/Avatar";
import { Logo } from "@/components/common/Logo";
import { NumeralRow } from "@/components/common/NumeralRow";
import { RoundButton } from "@/components/common/RoundButton";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";
import { useProfile } from "@/hooks/useProfile";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { joinDetails } from "@/lib/formatting";
import { MINUTE_MS } from "@/lib/time";
import { countFriendships } from "@/services/database/queries/friendships";
import { countPastOutings } from "@/services/database/queries/huntDays";
import { getTerritories } from "@/services/database/queries/territories";
import { PROFILE_ENTITY_KEY } from "@/services/sync/features/accounts";
import { colors, radii, spacing } from "@/theme";

const COUNT_NAMES = ["outingCount", "territoryCount", "friendCount"] as const;

export function ProfileHero(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const currentTimeMs = useCurrentTimeMs(MINUTE_MS);
  const counts = {
    outingCount: useDatabaseQuery(countPastOutings, currentTimeMs),
    territoryCount: useDatabaseQuery(getTerritories).length,
    friendCount: useDatabaseQuery(countFriendships, "accepted"),
  };
  const syncStatus = useSyncStatus(PROFILE_ENTITY_KEY);
  // In a narrow window, a long name beside the avatar breaks inside its words.
  const isNameInline = !useIsWindowNarrow();

  const nameBlock = (
    <View style={styles.texts}>
      <AppText role="heading" variant="cardTitle">
        {profile.displayName}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {joinDetails(
          profile.country && t(`common.countries.${profile.country}`),
          t("accounts.profile.memberSince", {
            year: new Date(profile.createdAt).getFullYear(),
          }),
        )}
      </AppText>
      <View style={styles.syncBadge}>
        <SyncBadge state={syncStatus.state} />
      </View>
    </View>
  );

  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.motif}>
        <Logo size={224} color="surface" opacity={0.5} />
      </View>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Avatar user={profile} size={68} />
        </View>
        <View style={styles.inlineName}>{isNameInline && nameBlock}</View>
        <RoundButton
          icon={PencilSimpleIcon}
          label={t("accounts.profile.edit")}
          onPress={() => router.push("/account/edit")}
        />
      </View>
      {!isNameInline && nameBlock}
      <NumeralRow
        figures={COUNT_NAMES.map((name) => ({
          value: counts[name],
          label: t(`accounts.profile.${name}`, { count: counts[name] }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 14,
    overflow: "hidden",
    marginHorizontal: -spacing.cardMargin,
    paddingHorizontal: spacing.textMargin,
    paddingTop: 22,
    paddingBottom: 10,
  },
  motif: { position: "absolute", right: -44, bottom: -26 },
  identity: { flexDirection: "row", alignItems: "center", gap: 12 },
  avatar: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  inlineName: { flex: 1 },
  texts: { gap: 2 },
  syncBadge: { flexDirection: "row" },
});
