import "maplibre-gl/dist/maplibre-gl.css";

import { addProtocol } from "maplibre-gl";

import {
  MaplibreDraggableMarker,
  MaplibreMarker,
} from "@/dev/maplibre/MaplibreMarkers";
import { MaplibreShapes } from "@/dev/maplibre/MaplibreShapes";
import { MaplibreView } from "@/dev/maplibre/MaplibreView";
import { readPreviewSetting } from "@/dev/previewSettings";
import type { MapEngine } from "@/services/device/interfaces/mapEngine";

import { FILE_SCHEME, readFileAtUri } from "./fileStore";

export function createMapEngine(): MapEngine {
  addProtocol(FILE_SCHEME, async ({ url }) => ({
    data: await readFileAtUri(url),
  }));
  return {
    isConfigured: readPreviewSetting<boolean>("hasMapToken") ?? true,
    MapView: MaplibreView,
    Shapes: MaplibreShapes,
    Marker: MaplibreMarker,
    DraggableMarker: MaplibreDraggableMarker,
  };
}
