import type { ApiSchemas } from "./types";

export interface ServerEvents {
  push: (payload: ApiSchemas["PushPayload"]) => void;
}

export type ClientEvents = Record<string, never>;
