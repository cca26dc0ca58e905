import type { GeoJSON } from "geojson";
import type { ComponentType, ReactElement, ReactNode, Ref } from "react";

import type { Bounds, Coordinate } from "@/lib/geometry/types";
import type { MapCamera } from "@/lib/maps/camera";

export const RASTER_SLOTS = ["bottom", "middle", "top", "overlay"] as const;

export type RasterSlot = (typeof RASTER_SLOTS)[number];

export interface MapboxStyle {
  url: string;
  /** A raster DEM tileset, drawn over the style as a hillshade. */
  hillshadeTileset?: string;
}

/** Tiles drawn above the style and below the shapes. A source is immutable: other values need another `id`. */
export interface RasterSource {
  id: string;
  /** Fixes the stacking order, whatever the order in which sources are added. */
  slot: RasterSlot;
  urlTemplate: string;
  tileSizePx: number;
  minTileZoom: number;
  /** Tiles of this zoom are enlarged beyond it. */
  maxTileZoom: number;
  bounds: Bounds;
  /** The map zoom from which the source is hidden. */
  maxMapZoom?: number;
}

/** A layer of the Mapbox style specification, without its source. */
export interface ShapeLayer {
  id: string;
  type: "fill" | "line" | "circle";
  paint: Record<string, unknown>;
  layout?: Record<string, unknown>;
  filter?: unknown[];
}

export interface MapViewHandle {
  setCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** Read whenever the engine creates its map, which it may do again for another style. */
  initialCamera: MapCamera;
  /** Null draws `backgroundColor`, which needs no network. */
  mapboxStyle: MapboxStyle | null;
  backgroundColor: string;
  rasters: RasterSource[];
  isInteractive: boolean;
  /** The position of the provider's logo. */
  logoPosition: { left: number; bottom: number };
  onStyleLoad(): void;
  /** Called for each frame of a movement. */
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
  /** Not called for a press that a marker or a shape handles. */
  onPress(coordinate: Coordinate): void;
  children: ReactNode;
}

export interface ShapesProps {
  /** Unique within the map. */
  id: string;
  shape: GeoJSON;
  layers: ShapeLayer[];
  /** Receives the `id` property of each feature under the finger. */
  onPress?(featureIds: string[]): void;
}

export interface MarkerProps {
  coordinate: Coordinate;
  /** The point of `children` that lies on `coordinate`, as fractions of its width and height. */
  anchor: { x: number; y: number };
  isOnTop: boolean;
  /** False lets touches through to the map. */
  isPressable: boolean;
  children: ReactElement;
}

export interface DraggableMarkerProps {
  /** Unique within the map. */
  id: string;
  coordinate: Coordinate;
  label: string;
  onPress?(): void;
  onDragEnd(coordinate: Coordinate): void;
  /** Centred on `coordinate`. A phone draws it as a bitmap, so it cannot hold a control. */
  children: ReactElement;
}

/** Shapes and markers are descendants of MapView. Shapes are stacked in the order in which they mount. */
export interface MapEngine {
  /** False without an access token, in which case MapView must not be rendered. */
  isConfigured: boolean;
  MapView: ComponentType<MapViewProps>;
  Shapes: ComponentType<ShapesProps>;
  Marker: ComponentType<MarkerProps>;
  DraggableMarker: ComponentType<DraggableMarkerProps>;
}
