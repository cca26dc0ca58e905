import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/common/EmptyState";
import { Notice } from "@/components/common/Notice";
import { SelectableRow } from "@/components/common/SelectableRow";
import { Sheet } from "@/components/common/Sheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import {
  getActiveGroups,
  type GroupWithMembership,
} from "@/services/database/queries/groups";

import { GroupCover } from "./GroupCover";

interface Props {
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  onDismissed?: () => void;
  onSelect: (group: GroupWithMembership) => void;
  selectedGroupId?: string | null;
  /** Omits the open groups, which cannot hold a territory share, and says so. */
  isApprovalOnly?: boolean;
}

/** Offers the groups in which the user is an active member. */
export function GroupPickerSheet({
  isVisible,
  onClose,
  onDismissed,
  onSelect,
  selectedGroupId,
  isApprovalOnly = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const options = useDatabaseQuery(getActiveGroups).filter(
    (group) => group.requiresApproval || !isApprovalOnly,
  );

  function selectGroup(group: GroupWithMembership): void {
    onSelect(group);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={onDismissed}
      title={t("groups.picker.title")}
    >
      {isApprovalOnly && (
        <Notice
          tone="neutral"
          icon={LockIcon}
          message={t("groups.picker.approvalOnly")}
        />
      )}
      <View>
        {options.map((group) => (
          <SelectableRow
            key={group.id}
            role="radio"
            title={group.name}
            subtitle={t("groups.memberCount", { count: group.memberCount })}
            leading={<GroupCover groupId={group.id} />}
            isSelected={group.id === selectedGroupId}
            onPress={() => selectGroup(group)}
          />
        ))}
        {options.length === 0 && (
          <EmptyState
            isCompact
            title={t("groups.picker.empty.title")}
            message={t("groups.picker.empty.message")}
          />
        )}
      </View>
    </Sheet>
  );
}
