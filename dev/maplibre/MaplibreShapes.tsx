import type { GeoJSONSource, LayerSpecification, Point } from "maplibre-gl";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import type {
  ShapeLayer,
  ShapesProps,
} from "@/services/device/interfaces/mapEngine";

import { useMaplibre } from "./maplibreContext";

const HIT_RADIUS = 16;

export function MaplibreShapes({
  id,
  shape,
  layers,
  onPress,
}: ShapesProps): ReactNode {
  const { map, pressHandlers } = useMaplibre();
  // As JSON, the layers compare by value.
  const layersJson = JSON.stringify(
    layers.map((layer) => ({ ...layer, id: `${id}-${layer.id}`, source: id })),
  );

  const handlePress = useEffectEvent(({ x, y }: Point): boolean => {
    if (!onPress) {
      return false;
    }
    const featureIds = map
      .queryRenderedFeatures([
        [x - HIT_RADIUS, y - HIT_RADIUS],
        [x + HIT_RADIUS, y + HIT_RADIUS],
      ])
      .filter((feature) => feature.source === id)
      .map((feature) => feature.properties.id);
    if (featureIds.length > 0) {
      onPress(featureIds);
    }
    return featureIds.length > 0;
  });

  const removeLayers = useEffectEvent(() => {
    for (const layerId of map.getLayersOrder()) {
      if (map.getLayer(layerId)?.source === id) {
        map.removeLayer(layerId);
      }
    }
  });

  useEffect(() => {
    const pressHandler = (point: Point): boolean => handlePress(point);
    pressHandlers.add(pressHandler);
    map.addSource(id, {
      type: "geojson",
      data: { type: "FeatureCollection", features: [] },
    });
    // This invisible layer keeps the stacking position when the layers change.
    map.addLayer({ id, type: "background", layout: { visibility: "none" } });
    return () => {
      pressHandlers.delete(pressHandler);
      removeLayers();
      map.removeLayer(id).removeSource(id);
    };
  }, [map, pressHandlers, id]);

  useEffect(() => {
    removeLayers();
    for (const layer of JSON.parse(layersJson) as ShapeLayer[]) {
      map.addLayer(layer as LayerSpecification, id);
    }
  }, [map, id, layersJson]);

  useEffect(() => {
    map.getSource<GeoJSONSource>(id)?.setData(shape);
  }, [map, id, shape]);

  return null;
}
