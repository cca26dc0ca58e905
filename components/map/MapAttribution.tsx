import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { joinDetails } from "@/lib/formatting";
import { mapColors } from "@/theme/mapColors";

export const ATTRIBUTION_HEIGHT = 24;

export function MapAttribution({
  attributions,
}: {
  attributions: string[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {attributions.length > 0 && (
        <AppText variant="caption" allowFontScaling={false} style={styles.text}>
          {joinDetails(...attributions)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ATTRIBUTION_HEIGHT,
    maxWidth: "100%",
    justifyContent: "center",
  },
  text: {
    overflow: "hidden",
    paddingHorizontal: 5,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: mapColors.attributionFill,
  },
});
