import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { InviteButtons } from "@/components/hunts/InviteButtons";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { getGuests } from "@/services/database/queries/rosters";
import { inviteHunters } from "@/services/operations/invitations";
import { spacing } from "@/theme";

const COUNT_NAMES = ["acceptedCount", "declinedCount", "invitedCount"] as const;

interface Props {
  huntDay: HuntDayView;
  inviteeIds: string[];
  isEditable: boolean;
}

export function InviteeListHeader({
  huntDay,
  inviteeIds,
  isEditable,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const guestCount = useDatabaseQuery(getGuests, huntDay.id).length;
  const counts = COUNT_NAMES.filter((name) => huntDay[name] > 0).map((name) =>
    t(`hunts.invitees.${name}`, { count: huntDay[name] }),
  );

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="header">
          {t("hunts.invitees.title")}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(...counts) || t("hunts.invitees.none")}
        </AppText>
      </View>
      {isEditable && (
        <InviteButtons
          inviteeIds={inviteeIds}
          guestCount={guestCount}
          onInvite={(hunters) => inviteHunters(session, huntDay.id, hunters)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingVertical: 14 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.gap,
  },
});
