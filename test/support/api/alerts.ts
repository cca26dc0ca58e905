import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

import { buildFix } from "./live";

export async function createAlert(
  user: ApiUser,
  huntDayId: string,
  overrides = {},
) {
  return (
    await user.api.post("/alerts", {
      id: randomUUID(),
      huntDayId,
      position: buildFix(),
      ...overrides,
    })
  ).data;
}

export function sendAcknowledgement(user: ApiUser, alertId: string) {
  return user.api.put(`/alerts/${alertId}/acknowledgement`);
}

export function sendResolution(user: ApiUser, alertId: string) {
  return user.api.put(`/alerts/${alertId}/resolution`, {});
}

export async function fetchAlerts(user: ApiUser) {
  return (await user.api.get("/alerts")).data;
}
