import axios from "axios";

import type { TileClient } from "@/services/device/interfaces/tileClient";

/** A page may not set User-Agent. */
export function createTileClient(): TileClient {
  return axios.create();
}
