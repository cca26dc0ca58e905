import type { ReactNode } from "react";

import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SpeciesTile } from "@/components/species/SpeciesTile";
import { joinDetails } from "@/lib/formatting";
import {
  formatOtherOutcomes,
  formatOutcomeCount,
  formatTagNumbers,
} from "@/lib/reports/formatting";
import { type CountedReport, getSpeciesTotals } from "@/lib/reports/totals";

export function SpeciesTotals({
  reports,
}: {
  reports: CountedReport[];
}): ReactNode {
  return (
    <RowGroup>
      {getSpeciesTotals(reports).map(
        ({ label, species, counts, tagNumbers }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={joinDetails(
              formatOtherOutcomes(counts, species),
              formatTagNumbers(tagNumbers),
            )}
            leading={<SpeciesTile species={species} />}
            trailing={
              <AppText
                variant="cardTitle"
                color={counts.shot > 0 ? "text" : "textSecondary"}
                aria-label={formatOutcomeCount("shot", counts, species)}
              >
                {counts.shot}
              </AppText>
            }
          />
        ),
      )}
    </RowGroup>
  );
}
