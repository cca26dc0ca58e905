import { router } from "expo-router";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Notice } from "@/components/common/Notice";
import { PinnedFooter } from "@/components/common/PinnedFooter";
import { RoundButton } from "@/components/common/RoundButton";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { usePull } from "@/hooks/usePull";
import { useSession } from "@/hooks/useSession";
import { formatSharedTotals } from "@/lib/reports/formatting";
import { getReports } from "@/services/database/queries/animalReports";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { exportRegister } from "@/services/operations/huntExports";
import { createHistoryPull } from "@/services/sync/features/live/historyPull";
import { createRosterPull } from "@/services/sync/features/rosters/rosterPull";

import { SummaryList } from "./SummaryList";

export function HuntSummary({ huntDay }: { huntDay: HuntDayView }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const locale = useLocale();
  const reports = useDatabaseQuery(getReports, huntDay.id);
  const loadState = usePull(createHistoryPull(huntDay.id));
  usePull(createRosterPull(huntDay.id));
  const totalsText = formatSharedTotals(huntDay, reports, locale);
  const sharing = useAsyncAction(() =>
    session.adapters.shareSheet.shareText(totalsText),
  );
  const registerExport = useAsyncAction(() =>
    exportRegister(session, huntDay, locale),
  );
  const errorMessage = registerExport.errorMessage ?? sharing.errorMessage;

  // A hunt that was run offline has never been pulled, and its summary must still open.
  const isUsable =
    reports.length > 0 ||
    loadState.status === "loaded" ||
    loadState.status === "offline";
  if (!isUsable) {
    return (
      <Screen>
        <ScreenHeader title={t("summary.title")} />
        <CardStack>
          <LoadFallback loadState={loadState} />
        </CardStack>
      </Screen>
    );
  }

  return (
    <Screen hasHero>
      <ScreenHeader
        title={t("summary.title")}
        action={
          <RoundButton
            icon={ExportIcon}
            label={t("summary.share")}
            onPress={() => void sharing.runAction()}
          />
        }
      />
      <SummaryList huntDay={huntDay} reports={reports} loadState={loadState} />
      <PinnedFooter>
        {errorMessage !== null && (
          <Notice tone="danger" message={errorMessage} />
        )}
        <ButtonRow>
          <Button
            label={t("register.action")}
            icon={FilePdfIcon}
            variant="secondary"
            isLoading={registerExport.isRunning}
            onPress={() => void registerExport.runAction()}
          />
          <Button
            label={t("summary.publish")}
            onPress={() =>
              router.push({
                pathname: "/posts/new",
                params: { text: totalsText },
              })
            }
          />
        </ButtonRow>
      </PinnedFooter>
    </Screen>
  );
}
