import type { Position } from "geojson";
import proj4 from "proj4";

import type { Bounds } from "../geometry/types";
import { isInBounds } from "../maps/boundsRelations";
import { MapFileError } from "./errors";

interface Projection {
  definition: string;
  /** The EPSG area of use, with a margin. */
  bounds: Bounds;
}

// WGS84, and ETRS89 and RGF93, which are within a metre of it.
const GEOGRAPHIC_CRS_PATTERN = /(CRS:?84h?|WGS ?84|\b(4326|4979|4258|4171))$/i;
// Matches EPSG:2154, urn:ogc:def:crs:EPSG::2154 and http://www.opengis.net/def/crs/EPSG/0/2154.
const EPSG_CODE_PATTERN = /EPSG[:/](?:[\d.]*[:/])?(\d+)$/i;
const BELGIUM_BOUNDS = { west: 2, south: 49.35, east: 7, north: 52 };
const PROJECTIONS: Partial<Record<string, Projection>> = {
  // Lambert-93
  "EPSG:2154": {
    definition:
      "+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80",
    bounds: { west: -10, south: 41, east: 11, north: 52 },
  },
  // Swiss LV95
  "EPSG:2056": {
    definition:
      "+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 +ellps=bessel +towgs84=674.374,15.056,405.346",
    bounds: { west: 5, south: 45, east: 11, north: 48.5 },
  },
  // Belgian Lambert 72
  "EPSG:31370": {
    definition:
      "+proj=lcc +lat_0=90 +lon_0=4.36748666666667 +lat_1=51.1666672333333 +lat_2=49.8333339 +x_0=150000.013 +y_0=5400088.438 +ellps=intl +towgs84=-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747",
    bounds: BELGIUM_BOUNDS,
  },
  // Belgian Lambert 2008
  "EPSG:3812": {
    definition:
      "+proj=lcc +lat_0=50.797815 +lon_0=4.35921583333333 +lat_1=49.8333333333333 +lat_2=51.1666666666667 +x_0=649328 +y_0=665262 +ellps=GRS80",
    bounds: BELGIUM_BOUNDS,
  },
};

/** Returns the WGS84 position, or null outside the projection's area of use, where the declared CRS must be wrong. */
export type PositionConverter = (position: Position) => Position | null;

/** Throws unknown_crs for an unsupported `crsName`. */
export function createPositionConverter(crsName: string): PositionConverter {
  if (GEOGRAPHIC_CRS_PATTERN.test(crsName)) {
    return (position) => position;
  }
  const epsgCode = EPSG_CODE_PATTERN.exec(crsName)?.[1];
  const projection = PROJECTIONS[`EPSG:${epsgCode}`];
  if (!projection) {
    const shortName = epsgCode ? `EPSG:${epsgCode}` : crsName;
    throw new MapFileError(
      "unknown_crs",
      `crs=${shortName} is not supported`,
      shortName,
    );
  }

  const converter = proj4(projection.definition, "WGS84");
  return (position) => {
    const wgs84Position = converter.forward(position);
    return isInBounds(wgs84Position, projection.bounds) ? wgs84Position : null;
  };
}
