import { FlashList } from "@shopify/flash-list";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroupItem } from "@/components/common/RowGroupItem";
import { SectionTitle } from "@/components/common/SectionTitle";
import type { ImportItem } from "@/lib/mapFiles/importItems";
import type { SkippedFeature } from "@/lib/mapFiles/types";
import { spacing } from "@/theme";

import { ImportItemRow } from "./ImportItemRow";

type Section = "areas" | "points" | "skipped";
type Entry = ImportItem | SkippedFeature;
type Row = { key: string } & (
  | { kind: "heading"; section: Section; items: ImportItem[] }
  | { kind: "entry"; entry: Entry; rowIndex: number; rowCount: number }
);

interface Props {
  items: ImportItem[];
  skippedFeatures: SkippedFeature[];
  onEditItems: (items: ImportItem[]) => void;
  /** Scrolls above the rows. */
  children: ReactNode;
}

function isImportItem(entry: Entry): entry is ImportItem {
  return "geometry" in entry;
}

function createSectionRows(section: Section, entries: Entry[]): Row[] {
  if (entries.length === 0) {
    return [];
  }
  const items = entries.filter(isImportItem);
  return [
    { key: section, kind: "heading", section, items },
    ...entries.map((entry, rowIndex): Row => ({
      key: `${section}-${rowIndex}`,
      kind: "entry",
      entry,
      rowIndex,
      rowCount: entries.length,
    })),
  ];
}

export function ImportList({
  items,
  skippedFeatures,
  onEditItems,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const areas = items.filter(({ type }) => type !== "poi");
  const points = items.filter(({ type }) => type === "poi");
  const rows = [
    ...createSectionRows("areas", areas),
    ...createSectionRows("points", points),
    ...createSectionRows("skipped", skippedFeatures),
  ];

  function renderRow(row: Row): ReactElement {
    if (row.kind === "heading") {
      const title = t(`mapFiles.sections.${row.section}`);
      return (
        <View style={styles.heading}>
          <SectionTitle title={title} />
          {row.items.length > 1 && (
            <Button
              label={t("mapFiles.preview.editAll")}
              accessibilityLabel={t("mapFiles.preview.editSection", { title })}
              variant="text"
              size="small"
              onPress={() => onEditItems(row.items)}
            />
          )}
        </View>
      );
    }

    const { entry, rowIndex, rowCount } = row;
    return (
      <RowGroupItem rowIndex={rowIndex} rowCount={rowCount}>
        {isImportItem(entry) ? (
          <ImportItemRow item={entry} onPress={() => onEditItems([entry])} />
        ) : (
          <ListRow
            title={entry.name || t("mapFiles.preview.unnamed")}
            subtitle={t(`mapFiles.skipReasons.${entry.reason}`)}
            leading={<IconTile icon={WarningCircleIcon} tone="accent" />}
          />
        )}
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
  header: { gap: spacing.gap },
  heading: {
    flexDirection: "row",
    justifyContent: "space-between",
    minHeight: 52,
    paddingTop: spacing.gap,
  },
});
