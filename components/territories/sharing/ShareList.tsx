import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { HunterPickerSheet } from "@/components/accounts/HunterPickerSheet";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionTitle } from "@/components/common/SectionTitle";
import { GroupPickerSheet } from "@/components/groups/GroupPickerSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { getShares } from "@/services/database/queries/territoryShares";
import {
  shareWithGroup,
  shareWithUsers,
} from "@/services/operations/territorySharing";

import { ShareRow } from "./ShareRow";

export function ShareList({ territoryId }: { territoryId: string }): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const shares = useDatabaseQuery(getShares, territoryId);
  const [visiblePicker, setVisiblePicker] = useState<
    "hunters" | "group" | null
  >(null);

  return (
    <>
      <SectionTitle title={t("territories.sharing.title")} />
      <RowGroup>
        {shares.map((share) => (
          <ShareRow key={share.recipientId} share={share} />
        ))}
        <ListRow
          title={t("territories.sharing.addHunters")}
          titleColor="primary"
          leading={<IconTile icon={UserPlusIcon} />}
          trailing={null}
          onPress={() => setVisiblePicker("hunters")}
        />
        <ListRow
          title={t("territories.sharing.addGroup")}
          titleColor="primary"
          leading={<IconTile icon={UsersThreeIcon} />}
          trailing={null}
          onPress={() => setVisiblePicker("group")}
        />
      </RowGroup>
      <HunterPickerSheet
        isVisible={visiblePicker === "hunters"}
        onClose={() => setVisiblePicker(null)}
        title={t("territories.sharing.addHunters")}
        excludedUserIds={shares.map(({ recipientId }) => recipientId)}
        onConfirm={(hunters) =>
          runOperation((session) =>
            shareWithUsers(session, territoryId, hunters),
          )
        }
      />
      <GroupPickerSheet
        isVisible={visiblePicker === "group"}
        onClose={() => setVisiblePicker(null)}
        isApprovalOnly
        onSelect={(group) =>
          runOperation((session) => shareWithGroup(session, territoryId, group))
        }
      />
    </>
  );
}
