import { randomUUID } from "expo-crypto";

import type { IdGenerator } from "@/services/device/interfaces/idGenerator";

export function createIdGenerator(): IdGenerator {
  return { createId: randomUUID };
}
