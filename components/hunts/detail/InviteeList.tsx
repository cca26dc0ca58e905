import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { ScrollViewProps } from "react-native";

import { RowGroupItem } from "@/components/common/RowGroupItem";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import type { LoadState } from "@/hooks/usePull";
import { canViewHuntDetails } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import {
  getInvitees,
  type Invitee,
} from "@/services/database/queries/invitations";
import { spacing } from "@/theme";

import { InviteeListHeader } from "./InviteeListHeader";
import { InviteeRow } from "./InviteeRow";
import { InviteeSheet } from "./InviteeSheet";

const STATUS_ORDER = ["accepted", "invited", "declined"];

interface Props extends Pick<ScrollViewProps, "onScroll"> {
  huntDay: HuntDayView;
  isEditable: boolean;
  loadState: LoadState;
  /** Scrolls above the invitees. */
  children: ReactNode;
}

export function InviteeList({
  huntDay,
  isEditable,
  loadState,
  onScroll,
  children,
}: Props): ReactNode {
  const paddingBottom = useBottomPadding();
  const hunters = useDatabaseQuery(getInvitees, huntDay.id);
  const invitees = STATUS_ORDER.flatMap((status) =>
    hunters.filter((hunter) => hunter.status === status),
  );
  const rowCount = invitees.length + 1;
  const [selectedInvitee, setSelectedInvitee] = useState<Invitee | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openInvitee(invitee: Invitee): void {
    if (isEditable) {
      setSelectedInvitee(invitee);
      setIsSheetVisible(true);
    } else {
      router.push(`/hunters/${invitee.id}`);
    }
  }

  return (
    <>
      <FlashList
        data={invitees}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem rowIndex={index + 1} rowCount={rowCount}>
            <InviteeRow
              huntDayId={huntDay.id}
              invitee={item}
              onPress={() => openInvitee(item)}
            />
          </RowGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        // The header holds the hunter search sheet, whose first tap would otherwise only close the keyboard.
        keyboardShouldPersistTaps="handled"
        refreshing={loadState.isRefreshing}
        onRefresh={loadState.refresh}
        onScroll={onScroll}
        contentContainerStyle={{
          paddingHorizontal: spacing.cardMargin,
          paddingBottom,
        }}
        ListHeaderComponent={
          <>
            {children}
            {canViewHuntDetails(huntDay) && (
              <RowGroupItem rowIndex={0} rowCount={rowCount}>
                <InviteeListHeader
                  huntDay={huntDay}
                  inviteeIds={invitees.map(({ id }) => id)}
                  isEditable={isEditable}
                />
              </RowGroupItem>
            )}
          </>
        }
      />
      {selectedInvitee && (
        <InviteeSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          huntDayId={huntDay.id}
          invitee={selectedInvitee}
        />
      )}
    </>
  );
}
