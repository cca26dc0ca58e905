import axios from "axios";

import { SECOND_MS } from "@/lib/time";
import type { Adapters } from "@/services/device/interfaces";

import type { ApiClient } from "./types";

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
export const LARGE_TRANSFER_TIMEOUT_MS = 120 * SECOND_MS;

export function createAnonymousClient({
  configuration,
  transport,
}: Pick<Adapters, "configuration" | "transport">): ApiClient {
  return axios.create({
    baseURL: configuration.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: transport.httpAdapter,
  });
}
