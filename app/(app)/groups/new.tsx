import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { GroupForm } from "@/components/groups/GroupForm";
import { useSession } from "@/hooks/useSession";
import { createGroup } from "@/services/operations/groups";

export default function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t("groups.form.createTitle")}
        backKind="close"
        hasOfflineBanner={false}
      />
      <GroupForm
        onSubmit={(values) =>
          router.replace(`/groups/${createGroup(session, values)}`)
        }
      />
    </Screen>
  );
}
