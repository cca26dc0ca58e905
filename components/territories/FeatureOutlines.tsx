import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { getDriveColors } from "@/components/map/territoryShapes";
import { getBounds, getGeometryBounds } from "@/lib/geometry/bounds";
import {
  createOutlinePath,
  createProjection,
  type Projection,
  VIEW_BOX_SIZE,
} from "@/lib/thumbnail";
import type { Feature } from "@/services/database/schema/territories";
import { colors } from "@/theme";
import { thumbnailColors } from "@/theme/mapColors";

type Shape = Pick<Feature, "type" | "geometry">;

interface Props {
  features: Shape[];
  size: number;
}

interface ShapeProps {
  shape: Shape;
  color: string;
  projectPosition: Projection;
}

function ShapeOutline({
  shape: { type, geometry },
  color,
  projectPosition,
}: ShapeProps): ReactNode {
  if (geometry.type === "Point") {
    const { x, y } = projectPosition(geometry.coordinates);
    return <Circle cx={x} cy={y} r={3.5} fill={color} />;
  }
  return (
    <Path
      d={createOutlinePath(geometry, projectPosition)}
      fill={color}
      fillOpacity={type === "drive" ? 0.3 : 0.08}
      fillRule="evenodd"
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

/** Decorative. Shows the areas of `features`, or their points if there is no area. */
export function FeatureOutlines({ features, size }: Props): ReactNode {
  const areas = features.filter(({ type }) => type !== "poi");
  const shapes = (areas.length > 0 ? areas : features).map((shape, index) => ({
    ...shape,
    ...getGeometryBounds(shape.geometry),
    id: String(index),
  }));
  const bounds = getBounds(shapes.map(({ geometry }) => geometry));
  const frame = { width: size, height: size, borderRadius: size / 5 };
  if (!bounds) {
    return (
      <View style={[styles.emptyTile, frame]}>
        <MapTrifoldIcon size={size / 2} weight="light" color={colors.primary} />
      </View>
    );
  }

  const projectPosition = createProjection(bounds);
  const driveColors = getDriveColors(shapes, "dark");
  return (
    <View aria-hidden style={[styles.tile, frame]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        {shapes.map((shape) => (
          <ShapeOutline
            key={shape.id}
            shape={shape}
            color={driveColors.get(shape.id) ?? colors.surface}
            projectPosition={projectPosition}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: thumbnailColors.satellite.forest },
  emptyTile: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primarySoft,
  },
});
