import { MegaphoneSimpleIcon } from "phosphor-react-native/src/icons/MegaphoneSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useUnsentLabel } from "@/hooks/rosters/useUnsentLabel";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { formatTime, joinDetails } from "@/lib/formatting";
import { isDrivenHunt } from "@/services/database/queries/drives";
import {
  findOpenSession,
  getDriveSessions,
} from "@/services/database/queries/driveSessions";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { DriveSession } from "@/services/database/schema/rosters";
import { colors, floatingShadow, radii, sizes, spacing } from "@/theme";

import { DriveLogSheet } from "./DriveLogSheet";

/** The last recorded horn signal. It opens the drive log. */
export function DrivePill({ hunt }: { hunt: HuntDayView }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canRecord =
    useDatabaseQuery(isDrivenHunt, hunt.id) && hunt.ownStatus === "organiser";
  const driveSessions = useDatabaseQuery(getDriveSessions, hunt.id);
  const openSession = findOpenSession(driveSessions);
  const lastSession = openSession ?? driveSessions.at(-1);
  const unsentLabel = useUnsentLabel(
    lastSession ? rosterTables.driveSessions.getEntityKey(lastSession) : "",
  );

  function describeSession({
    driveName,
    startedAt,
    endedAt,
  }: DriveSession): string {
    const time = formatTime(endedAt ?? startedAt, locale, hunt.timeZone);
    return joinDetails(
      driveName,
      t(endedAt ? "rosters.drives.endedAt" : "rosters.drives.soundedAt", {
        time,
      }),
      unsentLabel,
    );
  }

  if (!lastSession && !canRecord) {
    return null;
  }
  return (
    <>
      <Touchable
        onPress={() => setIsSheetVisible(true)}
        hitSlop={2}
        style={[styles.pill, openSession && styles.openPill]}
      >
        <MegaphoneSimpleIcon size={20} weight="fill" color={colors.text} />
        <AppText variant="control" style={styles.text}>
          {lastSession
            ? describeSession(lastSession)
            : t("rosters.drives.record")}
        </AppText>
      </Touchable>
      <DriveLogSheet
        hunt={hunt}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignSelf: "center",
    alignItems: "center",
    gap: spacing.gap,
    maxWidth: "100%",
    minHeight: sizes.roundButton,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  openPill: { backgroundColor: colors.accent },
  text: { flexShrink: 1 },
});
