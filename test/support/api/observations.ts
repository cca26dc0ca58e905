import { randomUUID } from "node:crypto";

import type { ApiUser } from "@/test/support/apiUsers";

export function submitObservation(user: ApiUser, values = {}) {
  return user.api.post("/observations", {
    id: randomUUID(),
    category: "wildlife_damage",
    lat: 46.005,
    lon: 5.005,
    ...values,
  });
}

export async function fetchOwnObservations(user: ApiUser) {
  return (await user.api.get("/observations")).data;
}
