import type { maps as french } from "@/locales/fr/maps";

export const maps: typeof french = {
  baseLayer: "Base map",
  layers: {
    satellite: "Satellite",
    cadastre: "Cadastre",
    topographic: "1:25,000",
    relief: "Relief",
  },
  scale: "Scale: {{distance}}",
  ownPosition: "Your position",
  lastOwnPosition: "Your last known position",
  noToken: {
    title: "Map unavailable",
    message:
      "This version of Layon has no Mapbox key (MAPBOX_ACCESS_TOKEN). The rest of the app works.",
  },
  noCadastre: {
    label: "No cadastre here",
    message:
      "No cadastre is set up for this area, so the map shows no parcels.",
  },
  offline: {
    map: "Offline map",
    ready: "Map ready offline",
    fallbackLabel: "shown while offline",
    fallbackMessage:
      "This layer is not downloaded. The {{layerName}} layer replaces it until you are back online.",
    zoomLabel: "zoom in to see the ground",
    onlineOnly:
      "The data from “{{attribution}}” cannot be downloaded, so it will be missing offline.",
    territoryTitle: "{{name}} offline",
    download: "Download for offline",
    estimate: "{{layerName}} · about {{size}}",
    downloadAll: "Download all · {{size}}",
    notDownloadable: "Cannot be downloaded for this area",
    waiting: "Waiting",
    waitingForNetwork: "Waiting for a network",
    states: {
      queued: "{{size}} of {{totalSize}}",
      paused: "Paused · {{size}}",
      complete: "Downloaded · {{size}}",
      partial: "One sector only · {{size}}",
      outdated: "Incomplete, needs an update",
    },
    actions: {
      pause: "Pause: {{layerName}}",
      resume: "Resume: {{layerName}}",
      retry: "Retry: {{layerName}}",
      update: "Update: {{layerName}}",
      cancel: "Cancel: {{layerName}}",
      delete: "Delete: {{layerName}}",
    },
    territoryProblems: {
      empty: "This territory has no boundary or point yet.",
      tooLarge: "This territory is over the limit of 50,000\u00a0ha.",
    },
    visibleArea: "The download covers the area on screen.",
    zoomIn: "Zoom in on the sector to download (50,000\u00a0ha at most).",
    deleteTitle: "Delete this map?",
    deleteMessage:
      "This territory’s {{layerName}} layer will no longer show without a network.",
  },
  storage: {
    title: "Offline maps",
    summary:
      "of maps on this phone. Each covers its territory and 500\u00a0m around it, even without a network.",
    emptyTitle: "No offline maps",
    emptyMessage:
      "Create a territory, then download its map to have it with you even without a network.",
    openMap: "Open the map",
  },
  errors: {
    offline_area_too_large: "A download is limited to 50,000\u00a0ha.",
    tiles_unreachable: "Failed: the map server is not responding.",
    tiles_refused: "Failed: refused by the map server.",
    tiles_not_stored: "Failed: free up space on the phone.",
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
