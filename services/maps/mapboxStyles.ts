import type { BaseLayer } from "@/lib/maps/baseLayers";
import type { MapboxStyle } from "@/services/device/interfaces/mapEngine";

const OUTDOORS_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

export const MAPBOX_STYLES: Record<BaseLayer, MapboxStyle> = {
  satellite: { url: "mapbox://styles/mapbox/satellite-streets-v12" },
  // Mapbox has no cadastre: the operator's rasters draw the parcels over this style.
  cadastre: { url: OUTDOORS_STYLE_URL },
  topographic: { url: OUTDOORS_STYLE_URL },
  relief: {
    url: OUTDOORS_STYLE_URL,
    hillshadeTileset: "mapbox://mapbox.mapbox-terrain-dem-v1",
  },
};
