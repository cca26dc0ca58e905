import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import { formatSearchOutcome } from "@/lib/reports/formatting";
import { countOutcomes, isSearchOpen } from "@/lib/reports/totals";
import { formatAnimalCount } from "@/lib/species";
import type { ReportView } from "@/services/database/queries/animalReports";
import type { HuntDay } from "@/services/database/schema/hunts";
import { setSearchOutcome } from "@/services/operations/reports";

import { ReportRow } from "./ReportRow";

const SEARCH_OUTCOMES = ["not_found", "found"] as const;

interface Props {
  huntDay: HuntDay;
  reports: ReportView[];
}

/** The wounded animals among `reports` that are marked neither found nor not found. */
export function OpenSearches({ huntDay, reports }: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const openReports = reports.filter(isSearchOpen);
  if (openReports.length === 0) {
    return null;
  }

  return (
    <>
      <Notice
        message={t("summary.search.openCount", {
          count: countOutcomes(openReports).wounded,
        })}
      />
      {openReports.map((report) => (
        <Card key={report.id} style={styles.card}>
          <ReportRow huntDay={huntDay} report={report} hasCoordinate />
          <ButtonRow>
            {SEARCH_OUTCOMES.map((outcome) => (
              <Button
                key={outcome}
                label={formatSearchOutcome(outcome)}
                accessibilityLabel={`${formatSearchOutcome(outcome)}, ${formatAnimalCount(report)}`}
                size="small"
                variant={outcome === "found" ? "primary" : "secondary"}
                onPress={() =>
                  runOperation((session) =>
                    setSearchOutcome(session, report, outcome),
                  )
                }
              />
            ))}
          </ButtonRow>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6, gap: 4 } });
