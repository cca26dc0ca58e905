import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { GlobeHemisphereEastIcon } from "phosphor-react-native/src/icons/GlobeHemisphereEast";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { CardStack } from "@/components/common/CardStack";
import { EmptyState } from "@/components/common/EmptyState";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { SectionTitle } from "@/components/common/SectionTitle";
import { spacing } from "@/theme";

const FORMATS = [
  { format: "gpx", icon: CompassIcon },
  { format: "kml", icon: GlobeHemisphereEastIcon },
  { format: "geojson", icon: StackIcon },
] as const;

export function FormatGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardStack>
      <Card>
        <EmptyState
          isCompact
          title={t("mapFiles.guide.title")}
          message={t("mapFiles.guide.message")}
        />
      </Card>
      <SectionTitle title={t("mapFiles.guide.formats")} />
      <RowGroup>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            title={t(`mapFiles.guide.${format}.title`)}
            subtitle={t(`mapFiles.guide.${format}.description`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" style={styles.limits}>
        {t("mapFiles.guide.limits")}
      </AppText>
    </CardStack>
  );
}

const styles = StyleSheet.create({
  limits: { paddingHorizontal: spacing.cardPadding, paddingTop: 4 },
});
