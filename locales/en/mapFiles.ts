import type { mapFiles as french } from "@/locales/fr/mapFiles";

export const mapFiles: typeof french = {
  title: "Import a file",
  reading: "Reading the file…",
  pickFile: "Choose a file",
  pickAnotherFile: "Choose another file",
  failureTitle: "Can’t import this file",
  guide: {
    title: "Already have a map?",
    message:
      "Bring in its boundaries, drives and stands. You check each item before it is added.",
    formats: "Accepted formats",
    gpx: {
      title: "GPX",
      description: "Waypoints and closed tracks from a GPS or a hiking app",
    },
    kml: {
      title: "KML and KMZ",
      description: "Drawings from Google Earth, Géoportail or map.geo.admin.ch",
    },
    geojson: {
      title: "GeoJSON",
      description:
        "Cadastre or QGIS, in WGS\u00a084, Lambert-93, LV95, Lambert\u00a072 or Lambert\u00a02008",
    },
    limits:
      "Up to 20\u00a0MB and 5,000\u00a0items. The file is read on your phone, even with no signal.",
  },
  destination: {
    title: "Import into",
    new: "A new territory",
    existing: "An existing territory",
    existingHint: "Its items are kept",
  },
  sections: { areas: "Areas", points: "Points", skipped: "Skipped items" },
  preview: {
    boundaryCount_one: "{{count}} boundary",
    boundaryCount_other: "{{count}} boundaries",
    itemCount_one: "{{count}} item",
    itemCount_other: "{{count}} items",
    skippedCount_one: "{{count}} item skipped",
    skippedCount_other: "{{count}} items skipped",
    unnamed: "Unnamed",
    exclude: "Don’t import",
    excluded: "Left out",
    editAll: "Change all",
    editSection: "Change all: {{title}}",
    choiceHint_one: "Choose its type.",
    choiceHint_other: "Choose their type.",
    truncatedItem: "Text shortened",
    truncated_one:
      "One item’s text is too long. A name over 80\u00a0characters is copied to the notes, and notes are cut at 1,000\u00a0characters.",
    truncated_other:
      "The text of {{count}} items is too long. A name over 80\u00a0characters is copied to the notes, and notes are cut at 1,000\u00a0characters.",
    duplicates_one:
      "{{count}} item is already on this territory, in the same spot.",
    duplicates_other:
      "{{count}} items are already on this territory, in the same spot.",
    excludeDuplicates_one: "Leave out the duplicate",
    excludeDuplicates_other: "Leave out the duplicates",
    nothingImportable:
      "Nothing in this file can be imported. Layon accepts points and closed shapes.",
    save_zero: "Nothing to import",
    save_one: "Import {{number}} item",
    save_other: "Import {{number}} items",
    saved_one: "{{count}} item imported",
    saved_other: "{{count}} items imported",
  },
  skipReasons: {
    open_line: "This line does not return to its start",
    self_intersection: "This outline crosses itself",
    too_few_vertices: "This outline has fewer than 3 points",
    too_many_vertices: "This outline has more than 10,000 points",
    zero_area: "This outline has no area",
    hole_outside: "An excluded area crosses this outline",
    invalid_coordinates: "Its coordinates are unreadable or off the map",
    projected_coordinates:
      "Its coordinates are in metres, with no projection given",
    no_geometry: "It has no position or complete outline",
    image_overlay: "It is a picture laid over the map",
    network_link: "It is a link to another file",
  },
  fileErrors: {
    empty_file: "This file is empty. Export it again.",
    file_too_large:
      "This file is over 20\u00a0MB, as it is or once unzipped. Export only your territory.",
    unsupported_format: "This is not a GPX, KML, KMZ or GeoJSON file.",
    not_utf8:
      "This file’s text is not encoded as UTF-8. Export it again with that encoding.",
    malformed_file:
      "This file is damaged or incomplete. Download or export it again.",
    archive_without_kml:
      "This archive has no KML file. Unzip it, or export its contents as KML or GeoJSON.",
    unknown_crs:
      "The {{crsName}} projection is not supported. Export the file in WGS\u00a084, Lambert-93, LV95, Lambert\u00a072 or Lambert\u00a02008.",
    missing_crs:
      "This file’s coordinates are in metres, but it does not name their projection. Export it in WGS\u00a084 (EPSG:4326).",
    no_features: "This file has no points or outlines.",
    too_many_features:
      "This file has more than 5,000 items, the limit for a territory. Export part of it.",
    unreadable:
      "Your phone could not read this file. Save it on the phone, then try again.",
  },
  export: {
    title: "Export the territory",
    kml: {
      title: "KML file",
      description: "For Google Earth and most map apps",
    },
    geojson: {
      title: "GeoJSON file",
      description: "For QGIS and other mapping software",
    },
  },
  errors: {
    export_forbidden: "A guest cannot export the territory.",
    export_empty: "This territory has nothing to export yet.",
  },
};
