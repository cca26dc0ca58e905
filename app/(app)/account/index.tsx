import { router } from "expo-router";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DataExportCard } from "@/components/accounts/DataExportCard";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { SwitchRow } from "@/components/common/SwitchRow";
import { useProfile } from "@/hooks/useProfile";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { updateProfile } from "@/services/operations/profile";

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const profile = useProfile();

  return (
    <Screen>
      <ScreenHeader title={t("accounts.account.title")} />
      <CardStack>
        <RowGroup>
          <ListRow
            title={t("accounts.account.googleAccount")}
            subtitle={profile.email}
            leading={<IconTile icon={UserCircleIcon} />}
          />
          <SwitchRow
            title={t("accounts.account.mail")}
            subtitle={t("accounts.account.mailDetail")}
            leading={<IconTile icon={EnvelopeSimpleIcon} />}
            value={profile.isMailEnabled}
            onChange={(isMailEnabled) =>
              runOperation((session) =>
                updateProfile(session, { isMailEnabled }),
              )
            }
          />
          <ListRow
            title={t("accounts.account.blockedHunters")}
            leading={<IconTile icon={ProhibitIcon} weight="bold" />}
            onPress={() => router.push("/blocked-hunters")}
          />
        </RowGroup>
        <Card>
          <AppText role="heading" variant="header">
            {t("accounts.account.privacyTitle")}
          </AppText>
          <AppText color="textSecondary">
            {t("accounts.account.privacyMessage")}
          </AppText>
        </Card>
        <DataExportCard />
        <RowGroup>
          <ListRow
            title={t("accounts.deletion.action")}
            titleColor="danger"
            leading={<IconTile icon={TrashIcon} tone="danger" />}
            onPress={() => router.push("/account/delete")}
          />
        </RowGroup>
      </CardStack>
    </Screen>
  );
}
