import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { ListRow } from "@/components/common/ListRow";
import { useUnsentLabel } from "@/hooks/rosters/useUnsentLabel";
import { useLocale } from "@/hooks/useLocale";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { formatTime, joinDetails } from "@/lib/formatting";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { AssignmentView } from "@/services/database/queries/standPlans";
import { saveCheckIn } from "@/services/operations/drives";
import { spacing } from "@/theme";

import { StandIcon } from "./StandIcon";

interface Props {
  assignment: AssignmentView;
  timeZone: string;
  canCheckIn: boolean;
}

export function OwnStandRow({
  assignment,
  timeZone,
  canCheckIn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const runOperation = useOperationRunner();
  const unsentLabel = useUnsentLabel(
    rosterTables.checkIns.getEntityKey(assignment),
  );
  const { checkedInAt, standNumber, standName, driveName } = assignment;

  return (
    <View style={styles.row}>
      <View style={styles.stand}>
        <ListRow
          title={
            checkedInAt
              ? t("rosters.checkIn.doneAt", {
                  time: formatTime(checkedInAt, locale, timeZone),
                })
              : t("rosters.ownStand.title")
          }
          subtitle={joinDetails(driveName, unsentLabel ?? standName)}
          leading={<StandIcon standNumber={standNumber} variant="own" />}
        />
      </View>
      {canCheckIn && (
        <Button
          label={t(
            checkedInAt ? "common.actions.cancel" : "rosters.checkIn.action",
          )}
          variant={checkedInAt ? "secondary" : "primary"}
          size="small"
          onPress={() =>
            runOperation((session) =>
              saveCheckIn(session, assignment, checkedInAt === null),
            )
          }
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.gap,
  },
  stand: { flexGrow: 100, flexBasis: 140 },
  button: { flexGrow: 1, marginVertical: spacing.gap },
});
