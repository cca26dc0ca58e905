import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EmergencyScreen } from "@/components/alerts/EmergencyScreen";

export default function EmergencyRoute(): ReactNode {
  const { huntDayId } = useLocalSearchParams<{ huntDayId: string }>();
  return <EmergencyScreen huntDayId={huntDayId} />;
}
