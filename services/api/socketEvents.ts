import type { ApiSchemas } from "./types";

/** The server acknowledges an event with its result, or with the same error body as a route's. */
type AcknowledgedEvent<Payload, Result> = (
  payload: Payload,
  acknowledge: (response: Result | ApiSchemas["Error"]) => void,
) => void;

export interface ServerEvents {
  "token:expiring": () => void;
  push: (payload: ApiSchemas["PushPayload"]) => void;
  position: (payload: ApiSchemas["PositionBroadcast"]) => void;
  message: (payload: ApiSchemas["LiveMessage"]) => void;
  report: (payload: ApiSchemas["AnimalReport"]) => void;
  alert: (payload: ApiSchemas["EmergencyAlert"]) => void;
  "check-in": (payload: ApiSchemas["CheckInBroadcast"]) => void;
  "hunt:changed": (payload: ApiSchemas["HuntRevision"]) => void;
  "hunt:ended": (payload: ApiSchemas["HuntRevision"]) => void;
  "hunt:evicted": (payload: ApiSchemas["HuntRoom"]) => void;
}

export interface ClientEvents {
  "token:renew": (payload: ApiSchemas["SocketHandshake"]) => void;
  "hunt:join": AcknowledgedEvent<
    ApiSchemas["HuntRoom"],
    ApiSchemas["HuntRevision"]
  >;
  "hunt:leave": (payload: ApiSchemas["HuntRoom"]) => void;
  position: AcknowledgedEvent<
    ApiSchemas["PositionEvent"],
    ApiSchemas["PositionReceipt"]
  >;
}
