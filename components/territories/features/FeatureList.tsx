import { FlashList } from "@shopify/flash-list";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { RoundButton } from "@/components/common/RoundButton";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { SearchField } from "@/components/common/SearchField";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getFeatureKindLabel, getFeatureTitle } from "@/lib/featureLabels";
import { openTerritoryMap } from "@/lib/territoryNavigation";
import { matchesSearch } from "@/lib/text";
import {
  type FeatureSummary,
  getFeatureSummaries,
} from "@/services/database/queries/featureSummaries";
import { spacing } from "@/theme";

import { FeatureSheet } from "./FeatureSheet";
import { FeatureSummaryRow } from "./FeatureSummaryRow";

function searchFeatures(
  features: FeatureSummary[],
  query: string,
): FeatureSummary[] {
  if (query === "") {
    return features;
  }
  return features.filter((feature) =>
    matchesSearch(
      [feature.name, getFeatureKindLabel(feature), feature.notes].join(" "),
      query,
    ),
  );
}

export function FeatureList({
  territoryId,
}: {
  territoryId: string;
}): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState("");
  const [openFeatureId, setOpenFeatureId] = useState<string | null>(null);
  const features = useDatabaseQuery(getFeatureSummaries, territoryId);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchFeatures(features, deferredQuery),
    [features, deferredQuery],
  );

  if (features.length === 0) {
    return (
      <EmptyState
        title={t("territories.features.empty.title")}
        message={t("territories.features.empty.message")}
      >
        <Button
          label={t("territories.actions.openMap")}
          onPress={() => openTerritoryMap(territoryId)}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      <SearchField
        label={t("territories.features.search")}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        keyExtractor={(feature) => feature.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item: feature, index }) => (
          <RowGroupItem rowIndex={index} rowCount={matches.length}>
            <FeatureSummaryRow
              feature={feature}
              onPress={() => setOpenFeatureId(feature.id)}
              action={
                <RoundButton
                  icon={MapTrifoldIcon}
                  label={t("territories.features.showOnMap", {
                    name: getFeatureTitle(feature),
                  })}
                  onPress={() => openTerritoryMap(territoryId, feature.id)}
                />
              }
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            title={t("territories.features.noMatch.title")}
            message={t("territories.features.noMatch.message")}
          />
        }
      />
      {openFeatureId && (
        <FeatureSheet
          featureId={openFeatureId}
          onDismissed={() => setOpenFeatureId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.cardMargin,
  },
});
