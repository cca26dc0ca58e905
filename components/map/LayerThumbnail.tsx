import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import type { BaseLayer } from "@/lib/maps/baseLayers";
import { thumbnailColors } from "@/theme/mapColors";

const FIELDS_PATH =
  "M0 14 20 24 8 48 0 44ZM8 48 27 57 16 80H0V64ZM26 12 46 22 39 33 20 24ZM58 52 80 62V80H46Z";
const FOREST_PATH = "M22 0H80V40C70 41 62 34 54 28S34 20 22 0Z";
const SLOPES_PATH =
  "M34 0C40 16 56 22 64 28S76 34 80 34V14C70 16 58 10 54 0ZM0 26C12 24 20 36 24 48S34 72 46 80H20C14 66 12 50 0 46Z";
const PARCELS_PATH =
  "M0 14 80 52M2 0 80 37M34 0 80 22M0 44 76 80M0 66 30 80M32 0 0 64M55 0 16 80M76 8 41 80M12 0 4 16M80 44 63 80";
const CONTOURS_PATH =
  "M54 0C58 10 70 16 80 14M44 0C50 14 66 24 80 24M34 0C40 16 56 22 64 28S76 34 80 34M16 0C24 20 44 30 58 38S74 46 80 46M0 6C16 12 24 30 38 42S64 60 80 60M0 26C12 24 20 36 24 48S34 72 46 80M0 46C12 50 14 66 20 80";
const ROADS_PATH =
  "M26 0C32 18 48 28 54 42S60 66 58 80M0 56C20 52 34 42 54 42S72 44 80 45";
const BUILDINGS_PATH =
  "M32 54h5v4h-5zM41 50h4v5h-4zM47 58h5v4h-5zM37 63h4v5h-4zM46 68h5v4h-5zM63 51h5v4h-5zM65 61h4v5h-4zM28 66h4v3h-4z";

/** The same invented landscape in the style of `baseLayer`. It fills its parent. */
export function LayerThumbnail({
  baseLayer,
}: {
  baseLayer: BaseLayer;
}): ReactNode {
  const palette = thumbnailColors[baseLayer];
  return (
    <Svg
      viewBox="0 0 80 80"
      width="100%"
      height="100%"
      fill="none"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={80} height={80} fill={palette.ground} />
      <Path d={FIELDS_PATH} fill={palette.fields} />
      <Path d={FOREST_PATH} fill={palette.forest} />
      <Path d={SLOPES_PATH} fill={palette.slopes} />
      <Path d={PARCELS_PATH} stroke={palette.parcels} strokeWidth={0.7} />
      <Path d={CONTOURS_PATH} stroke={palette.contours} strokeWidth={0.7} />
      <Path d={ROADS_PATH} stroke={palette.roadCasing} strokeWidth={4} />
      <Path d={ROADS_PATH} stroke={palette.road} strokeWidth={2.6} />
      <Path d={BUILDINGS_PATH} fill={palette.buildings} />
    </Svg>
  );
}
