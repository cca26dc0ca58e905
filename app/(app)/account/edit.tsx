import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProfileForm } from "@/components/accounts/ProfileForm";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { navigateBack } from "@/lib/navigation";

export default function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t("accounts.profile.edit")}
        backKind="close"
        hasOfflineBanner={false}
      />
      <ProfileForm
        header={<OfflineNotice />}
        submitLabel={t("common.actions.save")}
        onSaved={navigateBack}
      />
    </Screen>
  );
}
