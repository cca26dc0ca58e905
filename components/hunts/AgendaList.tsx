import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LoadFallback } from "@/components/common/LoadFallback";
import { SectionTitle } from "@/components/common/SectionTitle";
import type { LoadState } from "@/hooks/usePull";
import type { AgendaEntry, AgendaHeading } from "@/lib/agenda";
import { getMonth } from "@/lib/calendar";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { spacing } from "@/theme";

import { HuntDayCard } from "./HuntDayCard";

interface Props {
  items: (AgendaEntry<HuntDayView> | AgendaHeading)[];
  month: string;
  loadState: LoadState;
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactNode;
}

export function AgendaList({
  items,
  month,
  loadState,
  header,
  footer,
  emptyState,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) =>
        typeof item === "string" ? item : item.huntDay.id
      }
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === "string" ? (
            <SectionTitle title={t(`hunts.agenda.${item}`)} />
          ) : (
            <HuntDayCard
              entry={item}
              hasFullDate={getMonth(item.date) !== month}
            />
          )}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={loadState.isRefreshing}
      onRefresh={loadState.refresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <View style={styles.item}>
          <LoadFallback loadState={loadState} isCompact>
            {emptyState}
          </LoadFallback>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.cardPadding,
  },
  item: { paddingTop: spacing.gap },
});
