import { createURL } from "expo-linking";
import { LinkSimpleIcon } from "phosphor-react-native/src/icons/LinkSimple";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Notice } from "@/components/common/Notice";
import { SyncFailure } from "@/components/sync/SyncFailure";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCurrentTimeMs } from "@/hooks/useCurrentTimeMs";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { formatDate } from "@/lib/formatting";
import { MINUTE_MS } from "@/lib/time";
import { findLink } from "@/services/database/queries/territoryLinks";
import type { Territory } from "@/services/database/schema/territories";
import { createLink, revokeLink } from "@/services/operations/territorySharing";
import { getLinkKey } from "@/services/sync/features/territories/keys";

export function LinkCard({ territory }: { territory: Territory }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const storedLink = useDatabaseQuery(findLink, territory.id);
  const link =
    storedLink && Date.parse(storedLink.expiresAt) > timeMs ? storedLink : null;
  const syncStatus = useSyncStatus(getLinkKey(territory.id));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runAction: shareLink, errorMessage } = useAsyncAction(async () => {
    const { id } = link ?? createLink(session, territory);
    await session.adapters.shareSheet.shareText(
      t("territories.link.message", {
        name: territory.name,
        url: createURL(`territory-link/${id}`),
      }),
    );
  });

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {link
          ? t("territories.link.active", {
              date: formatDate(link.expiresAt, locale),
            })
          : t("territories.link.title")}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t("territories.link.description")}
      </AppText>
      {syncStatus.state === "pending" && (
        <Notice
          message={t(
            link
              ? "territories.link.pendingCreation"
              : "territories.link.pendingRevocation",
          )}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {syncStatus.state === "failed" ? (
        <SyncFailure item={syncStatus.failedItem} />
      ) : (
        <ButtonRow>
          {link && (
            <Button
              size="small"
              variant="destructive"
              label={t("territories.link.revoke.action")}
              onPress={() => setIsDialogVisible(true)}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            icon={LinkSimpleIcon}
            label={t(
              link ? "territories.link.send" : "territories.link.create",
            )}
            onPress={shareLink}
          />
        </ButtonRow>
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => revokeLink(session, territory)}
        icon={ProhibitIcon}
        title={t("territories.link.revoke.title")}
        message={t("territories.link.revoke.message")}
        confirmLabel={t("territories.link.revoke.action")}
        cancelLabel={t("common.actions.keep")}
      />
    </Card>
  );
}
