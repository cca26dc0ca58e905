import type { MultiPoint } from "geojson";
import { type ReactNode, useMemo, useState } from "react";

import { MapLabel } from "@/components/map/MapLabel";
import { MapShapes } from "@/components/map/MapShapes";
import { SpeciesIcon } from "@/components/species/SpeciesIcon";
import { useEntryByline } from "@/hooks/live/useEntryByline";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { toPosition } from "@/lib/geometry/positions";
import { formatAnimalCount, formatReportKind } from "@/lib/species";
import {
  getReports,
  type ReportEntry,
} from "@/services/database/queries/chatEntries";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors } from "@/theme";

import { RoundMarker } from "./RoundMarker";

// A map holds about 100 marker views, and the participants come first. Older reports are dots.
const MAX_MARKER_COUNT = 20;
const DOT_LAYERS: ShapeLayer[] = [
  {
    id: "dot",
    type: "circle",
    paint: {
      "circle-radius": 5,
      "circle-color": colors.accentText,
      "circle-stroke-width": 2,
      "circle-stroke-color": colors.surface,
    },
  },
];

function ReportMarker({ report }: { report: ReportEntry }): ReactNode {
  const { time } = useEntryByline(report);
  const [isDetailed, setIsDetailed] = useState(false);
  const caption = isDetailed ? (
    <MapLabel title={formatAnimalCount(report)} detail={time} />
  ) : (
    report.kind !== "seen" && <MapLabel title={formatReportKind(report.kind)} />
  );

  return (
    <RoundMarker
      coordinate={report}
      label={`${formatAnimalCount(report)}, ${time}`}
      color="surface"
      caption={caption}
      onPress={() => setIsDetailed(!isDetailed)}
    >
      <SpeciesIcon species={report.species} size={22} color="accentText" />
    </RoundMarker>
  );
}

export function ReportMarkers({ huntDayId }: { huntDayId: string }): ReactNode {
  const reports = useDatabaseQuery(getReports, huntDayId);
  const olderPoints = useMemo(
    (): MultiPoint => ({
      type: "MultiPoint",
      coordinates: reports.slice(0, -MAX_MARKER_COUNT).map(toPosition),
    }),
    [reports],
  );

  return (
    <>
      {reports.length > MAX_MARKER_COUNT && (
        <MapShapes id="older-reports" shape={olderPoints} layers={DOT_LAYERS} />
      )}
      {reports.slice(-MAX_MARKER_COUNT).map((report) => (
        <ReportMarker key={report.id} report={report} />
      ))}
    </>
  );
}
