import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { IconTile } from "@/components/common/IconTile";
import { getBounds } from "@/lib/geometry/bounds";
import {
  createOutlinePath,
  createProjection,
  type Projection,
  VIEW_BOX_SIZE,
} from "@/lib/thumbnail";
import type { Feature } from "@/services/database/schema/territories";
import { colors } from "@/theme";
import { thumbnailColors } from "@/theme/territoryColors";

type Shape = Pick<Feature, "type" | "geometry">;

interface ShapeProps {
  shape: Shape;
  index: number;
  projectPosition: Projection;
}

function ThumbnailShape({
  shape: { type, geometry },
  index,
  projectPosition,
}: ShapeProps): ReactNode {
  if (geometry.type === "Point") {
    const { x, y } = projectPosition(geometry.coordinates);
    return <Circle cx={x} cy={y} r={3.5} fill={colors.surface} />;
  }
  const color =
    type === "drive"
      ? thumbnailColors.drives[index % thumbnailColors.drives.length]
      : colors.surface;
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
export function FeatureOutlines({
  features,
  size,
}: {
  features: Shape[];
  size: number;
}): ReactNode {
  const areas = features.filter(({ type }) => type !== "poi");
  const shapes = areas.length > 0 ? areas : features;
  const bounds = getBounds(shapes.map(({ geometry }) => geometry));
  if (!bounds) {
    return <IconTile icon={MapTrifoldIcon} weight="light" size={size} />;
  }

  const projectPosition = createProjection(bounds);
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Rect
          width={VIEW_BOX_SIZE}
          height={VIEW_BOX_SIZE}
          rx={20}
          fill={thumbnailColors.background}
        />
        {shapes.map((shape, index) => (
          <ThumbnailShape
            key={index}
            shape={shape}
            index={index}
            projectPosition={projectPosition}
          />
        ))}
      </Svg>
    </View>
  );
}
