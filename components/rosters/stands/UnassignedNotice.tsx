import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/common/Avatar";
import { Button } from "@/components/common/Button";
import { ListRow } from "@/components/common/ListRow";
import { Notice } from "@/components/common/Notice";
import { Sheet } from "@/components/common/Sheet";
import type { RosterPerson } from "@/services/database/queries/rosters";

const MAX_INLINE_NAME_COUNT = 5;

/** Names the `shooters` who have no stand. Above MAX_INLINE_NAME_COUNT, a sheet lists them. */
export function UnassignedNotice({
  shooters,
}: {
  shooters: RosterPerson[];
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  if (shooters.length <= MAX_INLINE_NAME_COUNT) {
    const names = shooters.map(({ displayName }) => displayName).join(", ");
    return <Notice message={t("rosters.plan.unassigned", { names })} />;
  }

  const title = t("rosters.plan.unassignedCount", {
    shooterCount: shooters.length,
  });
  return (
    <>
      <Notice message={title}>
        <Button
          size="small"
          variant="secondary"
          label={t("rosters.plan.showUnassigned")}
          onPress={() => setIsSheetVisible(true)}
        />
      </Notice>
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={title}
        footer={
          <Button
            variant="secondary"
            label={t("common.actions.close")}
            onPress={closeSheet}
          />
        }
      >
        <View>
          {shooters.map((shooter) => (
            <ListRow
              key={shooter.id}
              title={shooter.displayName}
              leading={<Avatar user={shooter} size={36} />}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
