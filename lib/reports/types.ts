import type { Coordinate } from "@/lib/geometry/types";
import type { HuntPeriod } from "@/lib/huntSchedule";
import type { HuntTimes } from "@/lib/huntTiming";

import type { CountedReport } from "./totals";

export interface Report extends CountedReport, Coordinate {
  hunterId: string | null;
  guestName: string | null;
  note: string | null;
  sex: "male" | "female" | null;
  weightKg: number | null;
  createdAt: string;
}

export interface ReportedHunt extends HuntPeriod, HuntTimes {
  title: string;
  liveEndedAt: string | null;
}
