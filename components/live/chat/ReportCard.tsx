import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { SpeciesTile } from "@/components/species/SpeciesTile";
import { useEntryByline } from "@/hooks/live/useEntryByline";
import { useOwnFix } from "@/hooks/live/useOwnFix";
import { useLocale } from "@/hooks/useLocale";
import { joinDetails } from "@/lib/formatting";
import { formatRelativePosition } from "@/lib/liveFormatting";
import {
  formatHunterName,
  formatSearchOutcome,
} from "@/lib/reports/formatting";
import { formatAnimalCount } from "@/lib/species";
import type { ReportEntry } from "@/services/database/queries/chatEntries";
import { colors, radii } from "@/theme";

interface Props {
  report: ReportEntry;
  /** Shows the report on the map. */
  onPress?: (report: ReportEntry) => void;
}

export function ReportCard({ report, onPress }: Props): ReactNode {
  const locale = useLocale();
  const { authorName, time } = useEntryByline(report);
  const ownFix = useOwnFix(report.huntDayId);
  const content = (
    <>
      <SpeciesTile species={report.species} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatAnimalCount(report)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(
            report.hunterId === report.userId
              ? authorName
              : formatHunterName(report),
            time,
            report.searchOutcome && formatSearchOutcome(report.searchOutcome),
            ownFix && formatRelativePosition(ownFix, report, locale),
          )}
        </AppText>
        {report.note !== null && <AppText>{report.note}</AppText>}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress(report)} style={styles.card}>
      {content}
      <MapPinIcon size={22} color={colors.text} />
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
});
