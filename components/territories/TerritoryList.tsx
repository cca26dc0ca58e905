import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { LoadFallback } from "@/components/common/LoadFallback";
import { Touchable } from "@/components/common/Touchable";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { usePull } from "@/hooks/usePull";
import { getTerritories } from "@/services/database/queries/territories";
import type { Territory } from "@/services/database/schema/territories";
import { territoriesPull } from "@/services/sync/features/territories";
import { spacing } from "@/theme";

import { TerritorySummary } from "./TerritorySummary";

/** A string is a section's title. */
type Row = string | Territory;

function createSection(title: string, territories: Territory[]): Row[] {
  return territories.length > 0 ? [title, ...territories] : [];
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  return typeof row === "string" ? (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.sectionTitle}
    >
      {row}
    </AppText>
  ) : (
    <Touchable
      onPress={() => router.push(`/territories/${row.id}`)}
      style={styles.card}
    >
      <TerritorySummary territory={row} />
    </Touchable>
  );
}

export function TerritoryList(): ReactNode {
  const { t } = useTranslation();
  const loadState = usePull(territoriesPull);
  const territories = useDatabaseQuery(getTerritories);
  const rows = [
    ...createSection(
      t("territories.list.owned"),
      territories.filter(({ role }) => role === "owner"),
    ),
    ...createSection(
      t("territories.list.shared"),
      territories.filter(({ role }) => role !== "owner"),
    ),
  ];

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={loadState.isRefreshing}
      onRefresh={loadState.refresh}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <LoadFallback loadState={loadState}>
          <EmptyState
            title={t("territories.list.empty.title")}
            message={t("territories.list.empty.message")}
          >
            <Button
              variant="secondary"
              label={t("territories.actions.import")}
              onPress={() => router.push("/territories/import")}
            />
          </EmptyState>
        </LoadFallback>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.cardMargin },
  sectionTitle: { paddingHorizontal: spacing.cardPadding, paddingVertical: 6 },
  card: { marginBottom: spacing.gap },
});
