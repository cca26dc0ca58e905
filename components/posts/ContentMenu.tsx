import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/common/ActionSheet";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { FlagSheet } from "@/components/moderation/FlagSheet";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useSession } from "@/hooks/useSession";

interface Props {
  contentType: "post" | "comment";
  content: { id: string; authorId: string };
  isVisible: boolean;
  onClose: () => void;
  canDelete: boolean;
  onDelete: () => void;
  /** Offered to the author only. */
  onEdit?: () => void;
}

/** The actions on a post or a comment. Mount it outside a list, whose rows are recycled for other content. */
export function ContentMenu({
  contentType,
  content,
  isVisible,
  onClose,
  canDelete,
  onDelete,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runOperation = useOperationRunner();
  const isAuthor = useSession().userId === content.authorId;
  const [openModal, setOpenModal] = useState<"flag" | "delete" | null>(null);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={t(`posts.menus.${contentType}.title`)}
        actions={[
          isAuthor &&
            onEdit !== undefined && {
              label: t("common.actions.edit"),
              icon: PencilSimpleIcon,
              onPress: onEdit,
            },
          !isAuthor && {
            label: t(`moderation.flag.titles.${contentType}`),
            icon: FlagIcon,
            onPress: () => setOpenModal("flag"),
          },
          canDelete && {
            label: t("common.actions.delete"),
            icon: TrashIcon,
            isDestructive: true,
            onPress: () => setOpenModal("delete"),
          },
        ]}
      />
      <FlagSheet
        key={content.id}
        isVisible={openModal === "flag"}
        onClose={() => setOpenModal(null)}
        subjectType={contentType}
        subjectId={content.id}
      />
      <ConfirmDialog
        isVisible={openModal === "delete"}
        onClose={() => setOpenModal(null)}
        onConfirm={() => runOperation(onDelete)}
        icon={TrashIcon}
        title={t(`posts.menus.${contentType}.deleteTitle`)}
        message={t(`posts.menus.${contentType}.deleteMessage`)}
        confirmLabel={t("common.actions.delete")}
        cancelLabel={t("common.actions.keep")}
      />
    </>
  );
}
