import { type ReactNode, useMemo } from "react";

import {
  ReportDots,
  ReportMarker,
  ReportMarkers,
} from "@/components/live/markers/ReportMarkers";
import type { BaseMapProps } from "@/components/map/BaseMap";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getBounds, padBounds } from "@/lib/geometry/bounds";
import { toPosition } from "@/lib/geometry/positions";
import { getReports } from "@/services/database/queries/animalReports";
import type { HuntDay } from "@/services/database/schema/hunts";

const FRAMING_MARGIN_M = 150;

interface Props extends BaseMapProps {
  huntDay: HuntDay;
  /** Frames this report rather than all of them. */
  reportId?: string;
}

export function ReportsMap({
  huntDay,
  reportId,
  isInteractive = true,
  children,
  ...mapProps
}: Props): ReactNode {
  const reports = useDatabaseQuery(getReports, huntDay.id);
  const selectedReport = reports.find(({ id }) => id === reportId);
  const bounds = useMemo(() => {
    const framedReports = selectedReport ? [selectedReport] : reports;
    const reportBounds = getBounds(
      framedReports.map((report) => ({
        type: "Point",
        coordinates: toPosition(report),
      })),
    );
    return reportBounds && padBounds(reportBounds, FRAMING_MARGIN_M);
  }, [reports, selectedReport]);
  // A preview is too small for a marker per report.
  const previewContent = selectedReport ? (
    <ReportMarker report={selectedReport} />
  ) : (
    <ReportDots reports={reports} />
  );

  return (
    <TerritoryMap
      {...mapProps}
      territoryId={huntDay.territoryId}
      bounds={bounds}
      isInteractive={isInteractive}
      hasFeatureMarkers={isInteractive}
    >
      {isInteractive ? (
        <ReportMarkers huntDayId={huntDay.id} />
      ) : (
        previewContent
      )}
      {children}
    </TerritoryMap>
  );
}
