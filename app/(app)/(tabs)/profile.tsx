import { router } from "expo-router";
import { BinocularsIcon } from "phosphor-react-native/src/icons/Binoculars";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LanguageRow } from "@/components/accounts/LanguageRow";
import { ProfileHero } from "@/components/accounts/ProfileHero";
import { SignOutRow } from "@/components/accounts/SignOutRow";
import { UnsentItemsRow } from "@/components/accounts/UnsentItemsRow";
import { Badge } from "@/components/common/Badge";
import { CardStack } from "@/components/common/CardStack";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { useOfflineMapByteCount } from "@/hooks/map/useOfflineMapByteCount";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { useProfile } from "@/hooks/useProfile";
import { formatMegabytes } from "@/lib/formatting";
import { countFriendships } from "@/services/database/queries/friendships";

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { role } = useProfile();
  const requestCount = useDatabaseQuery(countFriendships, "incoming");
  const offlineMapByteCount = useOfflineMapByteCount();

  return (
    <Screen hasHero>
      <OfflineBanner />
      <CardStack>
        <ProfileHero />
        <RowGroup>
          <ListRow
            title={t("accounts.profile.friends")}
            leading={<IconTile icon={UsersIcon} />}
            trailing={
              requestCount > 0 ? (
                <Badge
                  tone="accent"
                  label={t("accounts.profile.requestCount", {
                    count: requestCount,
                  })}
                />
              ) : undefined
            }
            onPress={() => router.push("/friends")}
          />
          <ListRow
            title={t("logbook.title")}
            leading={<IconTile icon={NotebookIcon} />}
            onPress={() => router.push("/logbook")}
          />
          <ListRow
            title={t("observations.title")}
            leading={<IconTile icon={BinocularsIcon} />}
            onPress={() => router.push("/observations")}
          />
          {role === "moderator" && (
            <ListRow
              title={t("accounts.profile.moderation")}
              leading={<IconTile icon={FlagIcon} />}
              onPress={() => router.push("/moderation")}
            />
          )}
        </RowGroup>
        <RowGroup>
          <ListRow
            title={t("accounts.profile.offlineMaps")}
            leading={<IconTile icon={MapTrifoldIcon} />}
            trailing={
              offlineMapByteCount > 0
                ? formatMegabytes(offlineMapByteCount, locale)
                : undefined
            }
            onPress={() => router.push("/offline-maps")}
          />
          <UnsentItemsRow />
          <LanguageRow />
          <ListRow
            title={t("accounts.account.title")}
            leading={<IconTile icon={ShieldCheckIcon} />}
            onPress={() => router.push("/account")}
          />
          <ListRow
            title={t("about.title")}
            leading={<IconTile icon={InfoIcon} />}
            onPress={() => router.push("/about")}
          />
          <SignOutRow />
        </RowGroup>
      </CardStack>
    </Screen>
  );
}
