import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/common/ActionSheet";
import { Button } from "@/components/common/Button";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { joinDetails } from "@/lib/formatting";
import { rosterTables } from "@/services/database/queries/rosterTables";
import type { AssignmentView } from "@/services/database/queries/standPlans";
import { saveCheckIn } from "@/services/operations/drives";
import { colors, floatingShadow, radii } from "@/theme";

import { OwnStandRow } from "./OwnStandRow";

interface Props {
  /** Not empty. */
  assignments: AssignmentView[];
  timeZone: string;
}

/** The next drive is unknown, so a hunter with several `assignments` selects the stand to check in at. */
function StandChoiceButton({
  assignments,
}: Pick<Props, "assignments">): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t("rosters.checkIn.action")}
        icon={ListNumbersIcon}
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("rosters.checkIn.chooseStand")}
        actions={assignments.map((assignment) => ({
          label: joinDetails(
            t("territories.numberedStand", { number: assignment.standNumber }),
            assignment.driveName,
          ),
          description: assignment.standName,
          icon: MapPinIcon,
          onPress: () =>
            runOperation((session) => saveCheckIn(session, assignment, true)),
        }))}
      />
    </>
  );
}

/** Stays over the live map until the user's check-in has reached the server. */
export function LiveStandCard({ assignments, timeZone }: Props): ReactNode {
  const [assignment] = assignments;
  const syncStatus = useSyncStatus(
    rosterTables.checkIns.getEntityKey(assignment),
  );

  if (assignments.length > 1) {
    return <StandChoiceButton assignments={assignments} />;
  }
  if (assignment.checkedInAt !== null && syncStatus.state === "synced") {
    return null;
  }
  return (
    <View style={styles.card}>
      <OwnStandRow assignment={assignment} timeZone={timeZone} canCheckIn />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 12,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  button: { alignSelf: "center", ...floatingShadow },
});
