import type { maps as french } from "@/locales/fr/maps";

export const maps: typeof french = {
  baseLayer: "Base map",
  layers: {
    satellite: "Satellite",
    cadastre: "Cadastre",
    topographic: "1:25,000",
    relief: "Relief",
  },
  featureKinds: {
    drive: "Drive",
    stand: "Stand",
    feeder: "Feeder",
    hide: "Hide",
    animal: "Animal",
    habitat: "Habitat",
    other: "Point",
  },
  scale: "Scale: {{distance}}",
  ownPosition: "Your position",
  noToken: {
    title: "Map unavailable",
    message:
      "This version of Layon has no Mapbox key (MAPBOX_ACCESS_TOKEN). The rest of the app works.",
  },
  location: {
    locate: "Centre on my position",
    allow: "Allow location",
    searching: "Finding your position",
    deniedTitle: "Location not allowed",
    deniedMessage:
      "In the phone’s settings, open Layon, then allow precise location.",
    timeoutTitle: "Position not found",
    timeoutMessage:
      "Check that the phone’s location is turned on. Under dense cover, GPS can take a while.",
  },
  pinPicker: {
    hint: "Move the map under the pin.",
    zoomHint: "Zoom in to place the pin precisely.",
    confirm: "Confirm position",
  },
};
