import { ShapeSource, Style } from "@rnmapbox/maps";
import type { ComponentProps, ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";

import type { ShapesProps } from "@/services/device/interfaces/mapEngine";

// Android measures the hitbox in physical pixels.
const HITBOX_SIZE = 32 * (Platform.OS === "android" ? PixelRatio.get() : 1);

export function MapboxShapes({
  id,
  shape,
  layers,
  onPress,
}: ShapesProps): ReactNode {
  const styleJson = {
    layers: layers.map((layer) => ({
      ...layer,
      id: `${id}-${layer.id}`,
      source: id,
    })),
  };
  return (
    <ShapeSource
      id={id}
      shape={shape}
      hitbox={{ width: HITBOX_SIZE, height: HITBOX_SIZE }}
      onPress={
        onPress &&
        (({ features }) =>
          onPress(features.map((feature) => feature.properties?.id)))
      }
    >
      {/* The prop's type requires source-layer, which a GeoJSON source does not have. */}
      <Style
        json={styleJson as unknown as ComponentProps<typeof Style>["json"]}
      />
    </ShapeSource>
  );
}
