import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MapMarker } from "@/components/map/MapMarker";
import type { Coordinate } from "@/lib/geometry/types";
import { type ColorName, colors, floatingShadow, radii } from "@/theme";

const DIAMETER = 38;
// Brings the touch target to 48.
const PADDING = 5;
const CENTER_OFFSET = PADDING + DIAMETER / 2;

interface Props {
  coordinate: Coordinate;
  label: string;
  color: ColorName;
  /** A MapLabel below the circle. */
  caption?: ReactNode;
  onPress?: () => void;
  isOnTop?: boolean;
  children: ReactNode;
}

/** A circle whose centre stays on `coordinate`, whatever the height of its caption. */
export function RoundMarker({
  coordinate,
  label,
  color,
  caption,
  onPress,
  isOnTop,
  children,
}: Props): ReactNode {
  const [height, setHeight] = useState(2 * CENTER_OFFSET);

  return (
    <MapMarker
      coordinate={coordinate}
      label={label}
      anchor={{ x: 0.5, y: CENTER_OFFSET / height }}
      onPress={onPress}
      isOnTop={isOnTop}
    >
      <View
        // A hidden screen has no size.
        onLayout={({ nativeEvent }) =>
          setHeight(nativeEvent.layout.height || height)
        }
        style={styles.marker}
      >
        <View style={[styles.circle, { backgroundColor: colors[color] }]}>
          {children}
        </View>
        {caption}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", gap: 2, padding: PADDING },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.surface,
    ...floatingShadow,
  },
});
