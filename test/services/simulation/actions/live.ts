import { HOUR_MS, MINUTE_MS } from "@/lib/time";
import {
  findOwnOpenAlert,
  getAlertChangeKey,
  getAlertKey,
  getOpenAlerts,
  getUnacknowledgedAlerts,
} from "@/services/database/queries/emergencyAlerts";
import { findHuntDay } from "@/services/database/queries/huntDays";
import { findPosition } from "@/services/database/queries/positions";
import { rosterTables } from "@/services/database/queries/rosterTables";
import { getAssignments } from "@/services/database/queries/standPlans";
import * as alerts from "@/services/operations/alerts";
import { saveCheckIn } from "@/services/operations/drives";
import { startSharing } from "@/services/operations/live";
import type { Session } from "@/services/session";
import {
  getAcknowledgementFact,
  getAlertFact,
  getChatAccessFact,
  getCheckInFact,
  getResolutionFact,
  SHARED_HUNT_ID,
} from "@/test/services/simulation/facts";
import { getJoinedHunts } from "@/test/services/simulation/views";

import { type Action, createRowAction, describeWrite } from "./action";

function getResolvableAlerts({ database, userId }: Session) {
  return getOpenAlerts(database).filter(({ senderId, huntDayId }) =>
    [senderId, findHuntDay(database, huntDayId)?.organiserId].includes(userId),
  );
}

function getEditableAssignments(session: Session) {
  return getJoinedHunts(session).flatMap(({ id, organiserId }) =>
    getAssignments(session.database, id).filter(({ personId }) =>
      [personId, organiserId].includes(session.userId),
    ),
  );
}

export const raiseAlert = createRowAction(
  getJoinedHunts,
  (hunt, { session }) => {
    alerts.raiseAlert(session, hunt.id, null);
    const { id } = findOwnOpenAlert(session.database, hunt.id);
    return describeWrite(getAlertKey(id), getAlertFact(id));
  },
);

export const acknowledgeAlert = createRowAction(
  ({ database }) => getUnacknowledgedAlerts(database),
  ({ id }, { session }) => {
    const fact = getAcknowledgementFact(id, session.userId, true);
    alerts.acknowledgeAlert(session, id);
    // Its own parent, since only a user who can still see the alert has this fact.
    return describeWrite(getAlertChangeKey(id, "acknowledgement"), fact, fact);
  },
);

export const resolveAlert = createRowAction(
  getResolvableAlerts,
  ({ id }, { session }) => {
    alerts.resolveAlert(session, id);
    return describeWrite(
      getAlertChangeKey(id, "resolution"),
      getResolutionFact(id, true),
    );
  },
);

export const toggleCheckIn = createRowAction(
  getEditableAssignments,
  (assignment, { session }) => {
    const standId = assignment.checkedInAt ? null : assignment.standId;
    saveCheckIn(session, assignment, standId !== null);
    return describeWrite(
      rosterTables.checkIns.getEntityKey(assignment),
      getCheckInFact({ ...assignment, standId }),
      getChatAccessFact(assignment.huntDayId),
    );
  },
);

export const recordPosition: Action = ({ phone, session }) => {
  startSharing(session, SHARED_HUNT_ID);
  // A latitude that changes by 11 m per second.
  const lat = 46 + (jest.now() % HOUR_MS) * 1e-7;
  void session.live.handlePositions([
    { lat, lon: 5, accuracyM: 8, timestampMs: Date.now() },
  ]);
  const fix = findPosition(session.database, SHARED_HUNT_ID, session.userId);
  const recordedAt = session.clock.getTimestamp();
  const { liveStartedAt } = phone.server
    .getTable("huntDays")
    .get(SHARED_HUNT_ID);
  const isIgnoredByServer =
    recordedAt < liveStartedAt ||
    Date.parse(recordedAt) > jest.now() + MINUTE_MS;
  if (fix?.recordedAt === recordedAt && !isIgnoredByServer) {
    phone.fixTimestamps.add(recordedAt);
  }
};
