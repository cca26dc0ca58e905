import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

// Inside the demo territory.
const COORDINATE = { lat: 46.7119, lon: 5.6702 };

export function buildFix(overrides = {}) {
  return {
    ...COORDINATE,
    accuracyM: 8,
    recordedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function sendFix(user: ApiUser, huntDayId: string, overrides = {}) {
  return user.api.post(`/hunt-days/${huntDayId}/positions`, {
    fixes: [buildFix(overrides)],
  });
}

export function createMessage(
  user: ApiUser,
  huntDayId: string,
  text = "Bien reçu",
  overrides = {},
) {
  return user.api.post("/messages", {
    id: randomUUID(),
    huntDayId,
    text,
    ...overrides,
  });
}

export function createReport(user: ApiUser, huntDayId: string, overrides = {}) {
  return user.api.post("/reports", {
    id: randomUUID(),
    huntDayId,
    kind: "shot",
    species: "roe_deer",
    count: 1,
    ...COORDINATE,
    ...overrides,
  });
}

export function updateReport(
  user: ApiUser,
  report: { id: string },
  changes: object,
) {
  return user.api.put(`/reports/${report.id}`, {
    ...report,
    writeId: randomUUID(),
    ...changes,
  });
}

export async function fetchHistory(
  user: ApiUser,
  huntDayId: string,
  afterRevision = 0,
) {
  return (
    await user.api.get(`/hunt-days/${huntDayId}/history`, {
      params: { afterRevision },
    })
  ).data;
}
