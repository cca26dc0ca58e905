import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { RoundButton } from "@/components/common/RoundButton";
import { FlagSheet } from "@/components/moderation/FlagSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { findFriendshipState } from "@/services/database/queries/friendships";
import type { User } from "@/services/database/schema/accounts";
import { blockHunter, removeFriendship } from "@/services/operations/friends";

interface Props {
  hunter: User;
  isBlocked: boolean;
}

export function HunterMenu({ hunter, isBlocked }: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const isFriend =
    useDatabaseQuery(findFriendshipState, hunter.id) === "accepted";
  const [modal, setModal] = useState<
    "menu" | "remove" | "block" | "flag" | null
  >(null);
  const closeModal = (): void => setModal(null);

  return (
    <>
      <RoundButton
        icon={DotsThreeIcon}
        label={t("friends.page.menu")}
        onPress={() => setModal("menu")}
      />
      <ActionSheet
        isVisible={modal === "menu"}
        onClose={closeModal}
        title={hunter.displayName}
        actions={[
          isFriend && {
            label: t("friends.remove.action"),
            icon: UserMinusIcon,
            onPress: () => setModal("remove"),
          },
          {
            label: t("friends.page.flag"),
            icon: FlagIcon,
            onPress: () => setModal("flag"),
          },
          !isBlocked && {
            label: t("friends.block.action"),
            icon: ProhibitIcon,
            isDestructive: true,
            onPress: () => setModal("block"),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={modal === "remove"}
        onClose={closeModal}
        onConfirm={() =>
          runOperation((session) => removeFriendship(session, hunter))
        }
        icon={UserMinusIcon}
        title={t("friends.remove.title", { name: hunter.displayName })}
        message={t("friends.remove.message")}
        confirmLabel={t("friends.remove.confirm")}
        cancelLabel={t("common.actions.keep")}
      />
      <ConfirmDialog
        isVisible={modal === "block"}
        onClose={closeModal}
        onConfirm={() =>
          runOperation((session) => blockHunter(session, hunter))
        }
        icon={ProhibitIcon}
        title={t("friends.block.title", { name: hunter.displayName })}
        message={t("friends.block.message")}
        confirmLabel={t("friends.block.confirm")}
      />
      <FlagSheet
        isVisible={modal === "flag"}
        onClose={closeModal}
        subjectType="user"
        subjectId={hunter.id}
      />
    </>
  );
}
