import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  serializeGeoJson,
  serializeKml,
} from "@/lib/mapFiles/serializeMapFile";
import type { MapFileFeature } from "@/lib/mapFiles/types";
import {
  EAST_RING,
  encodeText,
  HOLE_RING,
  POINT,
  SQUARE,
  SQUARE_RING,
} from "@/test/support/mapFiles";

const BOUNDARY: MapFileFeature = {
  name: "Le Grand Bois",
  type: "boundary",
  category: null,
  standNumber: null,
  notes: null,
  geometry: SQUARE,
};
const STAND: MapFileFeature = {
  ...BOUNDARY,
  type: "poi",
  category: "stand",
  geometry: POINT,
};

describe.each([
  { fileName: "map.kml", serialize: serializeKml },
  { fileName: "map.geojson", serialize: serializeGeoJson },
])("$fileName", ({ fileName, serialize }) => {
  test.each<[string, MapFileFeature]>([
    ["a drive", { ...BOUNDARY, type: "drive" }],
    ["a boundary named like a drive", { ...BOUNDARY, name: "Traque nord" }],
    ["an unnamed feature", { ...BOUNDARY, name: "" }],
    [
      "two parts and a hole",
      {
        ...BOUNDARY,
        geometry: {
          type: "MultiPolygon",
          coordinates: [[SQUARE_RING, HOLE_RING], [EAST_RING]],
        },
      },
    ],
    ["a numbered stand", { ...STAND, standNumber: 12 }],
    [
      "an unnumbered stand with a number in its name",
      { ...STAND, name: "Poste des 4 chênes" },
    ],
    ["a category", { ...STAND, category: "habitat" }],
    [
      "markup in a name",
      { ...STAND, name: '<b>"Étang" &amp; l\'île</b> ]]> 🐗' },
    ],
    [
      "markup and line breaks in notes",
      { ...STAND, notes: "Échelle <br> cassée\r\n\nÀ réparer" },
    ],
  ])("%s imports back unchanged", (_description, feature) => {
    const bytes = encodeText(serialize("Bois & champs", [feature]));

    expect(parseMapFile(fileName, bytes).features).toEqual([
      { ...feature, isTextTruncated: false },
    ]);
  });
});
