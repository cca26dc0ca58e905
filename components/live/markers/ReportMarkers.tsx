import type { MultiPoint } from "geojson";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MapLabel } from "@/components/map/MapLabel";
import { MapMarker } from "@/components/map/MapMarker";
import { MapShapes } from "@/components/map/MapShapes";
import { SpeciesIcon } from "@/components/species/SpeciesIcon";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useLocale } from "@/hooks/useLocale";
import { formatTime } from "@/lib/formatting";
import { toPosition } from "@/lib/geometry/positions";
import { MARKER_RADIUS } from "@/lib/maps/markerLayout";
import { formatSearchOutcome } from "@/lib/reports/formatting";
import { formatAnimalCount, formatReportKind } from "@/lib/species";
import {
  getReports,
  type ReportView,
} from "@/services/database/queries/animalReports";
import type { ShapeLayer } from "@/services/device/interfaces/mapEngine";
import { colors, sizes } from "@/theme";

import { MarkerCircle } from "./MarkerCircle";

// A map holds about 100 marker views, and the participants come first. Older reports are dots.
const MAX_MARKER_COUNT = 20;
const STEM_TIP_ANCHOR = { x: 0.5, y: 1 };
const DOT_LAYERS: ShapeLayer[] = [
  {
    id: "dot",
    type: "circle",
    paint: {
      "circle-radius": 7,
      "circle-color": colors.accentText,
      "circle-stroke-width": 2,
      "circle-stroke-color": colors.surface,
    },
  },
];

export function ReportMarker({ report }: { report: ReportView }): ReactNode {
  const time = formatTime(report.createdAt, useLocale());
  const [isDetailed, setIsDetailed] = useState(false);
  const outcome = report.searchOutcome
    ? formatSearchOutcome(report.searchOutcome)
    : formatReportKind(report.kind);
  const caption = isDetailed ? (
    <MapLabel title={formatAnimalCount(report)} detail={time} />
  ) : (
    report.kind !== "seen" && <MapLabel title={outcome} />
  );

  return (
    <MapMarker
      coordinate={report}
      label={`${formatAnimalCount(report)}, ${time}`}
      anchor={STEM_TIP_ANCHOR}
      layer="report"
      onPress={() => setIsDetailed(!isDetailed)}
    >
      <View style={styles.caption}>{caption}</View>
      <MarkerCircle color="surface">
        <SpeciesIcon species={report.species} size={22} color="accentText" />
      </MarkerCircle>
      <View style={styles.stem} />
    </MapMarker>
  );
}

export function ReportDots({ reports }: { reports: ReportView[] }): ReactNode {
  const shape = useMemo(
    (): MultiPoint => ({
      type: "MultiPoint",
      coordinates: reports.map(toPosition),
    }),
    [reports],
  );
  return (
    reports.length > 0 && (
      <MapShapes id="reports" shape={shape} layers={DOT_LAYERS} />
    )
  );
}

export function ReportMarkers({ huntDayId }: { huntDayId: string }): ReactNode {
  const reports = useDatabaseQuery(getReports, huntDayId);
  const olderReports = useMemo(
    () => reports.slice(0, -MAX_MARKER_COUNT),
    [reports],
  );

  return (
    <>
      <ReportDots reports={olderReports} />
      {reports.slice(-MAX_MARKER_COUNT).map((report) => (
        <ReportMarker key={report.id} report={report} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingBottom: 2,
  },
  // A report is made at its author's position. The stem raises it above their marker.
  stem: {
    marginTop: -2,
    borderTopWidth: MARKER_RADIUS,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: colors.transparent,
    borderTopColor: colors.surface,
  },
});
