import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/common/RowGroup";
import { SelectableRow } from "@/components/common/SelectableRow";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { formatSearchOutcome } from "@/lib/reports/formatting";
import type { AnimalReport } from "@/services/database/schema/live";
import { setSearchOutcome } from "@/services/operations/reports";

const SEARCH_OUTCOMES = [null, "found", "not_found"] as const;

export function SearchOutcomeOptions({
  report,
}: {
  report: AnimalReport;
}): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  return (
    <RowGroup>
      {SEARCH_OUTCOMES.map((outcome) => (
        <SelectableRow
          key={outcome ?? "open"}
          role="radio"
          title={formatSearchOutcome(outcome)}
          subtitle={
            outcome === "found" ? t("summary.search.foundHint") : undefined
          }
          isSelected={outcome === report.searchOutcome}
          onPress={() =>
            runOperation((session) =>
              setSearchOutcome(session, report, outcome),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
