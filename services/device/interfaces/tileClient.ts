import type { AxiosInstance } from "axios";

/** HTTP to the operator's tile services. Unlike the API's client, it sends no token. */
export interface TileClient {
  get: AxiosInstance["get"];
}
