import { createFileName } from "@/lib/fileNames";
import { checkMapFileSize } from "@/lib/mapFiles/errors";
import { parseMapFile } from "@/lib/mapFiles/parseMapFile";
import {
  serializeGeoJson,
  serializeKml,
} from "@/lib/mapFiles/serializeMapFile";
import type { MapFileFeature, ParsedMapFile } from "@/lib/mapFiles/types";
import { CodedError } from "@/services/api/errors";
import { getFeatures } from "@/services/database/queries/features";
import { findTerritory } from "@/services/database/queries/territories";
import type { PickedDocument } from "@/services/device/interfaces/documentPicker";
import type { Session } from "@/services/session";

import { saveFeatures } from "./features";
import { createTerritory } from "./territories";

const EXPORT_FORMATS = {
  kml: {
    mimeType: "application/vnd.google-earth.kml+xml",
    serializeFeatures: serializeKml,
  },
  geojson: {
    mimeType: "application/geo+json",
    serializeFeatures: serializeGeoJson,
  },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;
type ImportDestination = { territoryId: string } | { newTerritoryName: string };

/** Rejects with MapFileError. A file over the size limit is never read into memory. */
export async function readMapFile(
  document: PickedDocument,
): Promise<ParsedMapFile> {
  try {
    checkMapFileSize(document.byteCount);
    return parseMapFile(document.fileName, await document.readBytes());
  } finally {
    document.deleteCopy();
  }
}

/** Saves all of `features` or none, and returns the id of their territory. */
export function importFeatures(
  session: Session,
  destination: ImportDestination,
  features: MapFileFeature[],
): string {
  return session.database.runTransaction(() => {
    const territoryId =
      "territoryId" in destination
        ? destination.territoryId
        : createTerritory(session, destination.newTerritoryName);
    saveFeatures(session, territoryId, features);
    return territoryId;
  });
}

export async function exportTerritory(
  { database, adapters }: Session,
  territoryId: string,
  format: ExportFormat,
): Promise<void> {
  const territory = findTerritory(database, territoryId);
  if (!territory) {
    throw new CodedError(
      "territory_not_found",
      `territoryId=${territoryId} is not stored`,
    );
  }
  const { name, role } = territory;
  if (role === "guest") {
    throw new CodedError(
      "export_forbidden",
      `role=guest cannot export territoryId=${territoryId}`,
    );
  }
  const features = getFeatures(database, territoryId);
  if (features.length === 0) {
    throw new CodedError(
      "export_empty",
      `territoryId=${territoryId} has no features`,
    );
  }

  const { mimeType, serializeFeatures } = EXPORT_FORMATS[format];
  await adapters.shareSheet.shareFile({
    fileName: createFileName(name, format),
    mimeType,
    content: serializeFeatures(name, features),
  });
}
