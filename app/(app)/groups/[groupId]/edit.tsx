import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CardStack } from "@/components/common/CardStack";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { GroupForm } from "@/components/groups/GroupForm";
import { useGroup } from "@/hooks/groups/useGroup";
import { useSession } from "@/hooks/useSession";
import { navigateBack } from "@/lib/navigation";
import type { GroupFormValues } from "@/lib/validation/groups";
import { updateGroup } from "@/services/operations/groups";

export default function EditGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { group, loadState } = useGroup(groupId);

  function saveGroup(values: GroupFormValues): void {
    updateGroup(session, groupId, values);
    navigateBack();
  }

  return (
    <Screen backgroundColor="surface">
      <ScreenHeader
        title={t("groups.form.editTitle")}
        backKind="close"
        hasOfflineBanner={false}
      />
      {group?.role === "admin" ? (
        <GroupForm group={group} onSubmit={saveGroup} />
      ) : (
        <CardStack>
          <LoadFallback loadState={loadState} />
        </CardStack>
      )}
    </Screen>
  );
}
