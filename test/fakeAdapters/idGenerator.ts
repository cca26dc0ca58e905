import { randomUUID } from "node:crypto";

export function createFakeIdGenerator() {
  return { createId: () => randomUUID() };
}
