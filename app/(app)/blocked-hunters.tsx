import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Notice } from "@/components/common/Notice";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { HunterList } from "@/components/friends/HunterList";
import { HunterRow } from "@/components/friends/HunterRow";
import { UnblockButton } from "@/components/friends/UnblockButton";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useGuardedOperationRunner } from "@/hooks/useOperationRunner";
import { usePull } from "@/hooks/usePull";
import {
  getBlockedUsers,
  getBlockKey,
} from "@/services/database/queries/blocks";
import { blocksPull } from "@/services/sync/features/friends";

export default function BlockedHuntersScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useGuardedOperationRunner();
  const loadState = usePull(blocksPull);
  const hunters = useDatabaseQuery(getBlockedUsers);

  return (
    <Screen>
      <ScreenHeader title={t("friends.blocked.title")} />
      <HunterList
        sections={[
          {
            hunters,
            renderRow: (hunter) => (
              <HunterRow
                hunter={hunter}
                entityKey={getBlockKey(hunter.id)}
                action={
                  <UnblockButton hunter={hunter} runOperation={runOperation} />
                }
              />
            ),
          },
        ]}
        loadState={loadState}
        emptyState={
          <LoadFallback loadState={loadState}>
            <EmptyState
              title={t("friends.blocked.empty.title")}
              message={t("friends.blocked.empty.message")}
            />
          </LoadFallback>
        }
        footer={
          hunters.length > 0 && (
            <Notice
              tone="primary"
              icon={InfoIcon}
              message={t("friends.blocked.safety")}
            />
          )
        }
      />
    </Screen>
  );
}
