import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { SunHorizonIcon } from "phosphor-react-native/src/icons/SunHorizon";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { HuntStatusBadge } from "@/components/hunts/HuntStatusBadge";
import { useHuntLocation } from "@/hooks/hunts/useHuntLocation";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { formatTime, joinDetails } from "@/lib/formatting";
import { formatHuntPeriod } from "@/lib/huntFormatting";
import { type HuntPhase, isOpenPhase } from "@/lib/huntTiming";
import { getSunTimes } from "@/lib/sunTimes";
import { findBriefing } from "@/services/database/queries/briefings";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { spacing } from "@/theme";

import { InfoLine } from "./InfoLine";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
  timeMs: number;
}

export function HuntDayInfoCard({ huntDay, phase, timeMs }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { startsAt, timeZone, territoryName, groupName } = huntDay;
  const location = useHuntLocation(huntDay);
  const sunTimes = location && getSunTimes(startsAt, timeZone, location);
  const meetingPoint = useDatabaseQuery(findBriefing, huntDay.id)?.meetingPoint;
  const isMapWithheld =
    !location && huntDay.ownStatus === "invited" && isOpenPhase(phase);

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {huntDay.title}
        </AppText>
        {phase !== "upcoming" && phase !== "startable" && (
          <HuntStatusBadge huntDay={huntDay} phase={phase} />
        )}
      </View>
      <InfoLine
        icon={CalendarDotsIcon}
        text={formatHuntPeriod(huntDay, timeMs, locale)}
      />
      {sunTimes && (
        <InfoLine
          icon={SunHorizonIcon}
          text={t("hunts.detail.sunTimes", {
            sunrise: formatTime(sunTimes.sunriseMs, locale, timeZone),
            sunset: formatTime(sunTimes.sunsetMs, locale, timeZone),
          })}
        />
      )}
      {meetingPoint ? (
        <InfoLine
          icon={MapPinIcon}
          text={t("rosters.briefing.meetingPointLine", { meetingPoint })}
        />
      ) : null}
      {territoryName !== null && (
        <InfoLine
          icon={MapTrifoldIcon}
          text={joinDetails(
            territoryName,
            isMapWithheld && t("hunts.detail.mapAfterAcceptance"),
          )}
        />
      )}
      {groupName !== null && (
        <InfoLine
          icon={UsersThreeIcon}
          text={joinDetails(
            groupName,
            huntDay.isCommunityEvent && t("hunts.detail.communityEvent"),
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
  },
  title: { maxWidth: "100%" },
});
