import type { ReactNode } from "react";

import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { getLargestFeatures } from "@/services/database/queries/features";

import { FeatureOutlines } from "./FeatureOutlines";

const MAX_SHAPE_COUNT = 30;

interface Props {
  territoryId: string;
  size: number;
}

export function TerritoryThumbnail({ territoryId, size }: Props): ReactNode {
  const features = useDatabaseQuery(
    getLargestFeatures,
    territoryId,
    MAX_SHAPE_COUNT,
  );
  return <FeatureOutlines features={features} size={size} />;
}
