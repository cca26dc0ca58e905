import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/common/Avatar";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import type { HuntPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
}

/** The rows that lead to a hunt day's other screens. */
export function HuntDayRows({ huntDay }: Props): ReactNode {
  const { t } = useTranslation();
  const { organiser } = huntDay;

  return (
    <RowGroup>
      {huntDay.ownStatus !== "organiser" && (
        <ListRow
          title={organiser.displayName}
          subtitle={t("hunts.detail.organiser")}
          leading={<Avatar user={organiser} size={36} />}
          onPress={() => router.push(`/hunters/${organiser.id}`)}
        />
      )}
    </RowGroup>
  );
}
