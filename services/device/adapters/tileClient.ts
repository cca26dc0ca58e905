import axios from "axios";

import type { AppConfiguration } from "@/services/device/configuration";
import type { TileClient } from "@/services/device/interfaces/tileClient";

export function createTileClient({
  contactEmail,
}: AppConfiguration): TileClient {
  // swisstopo requires the app's name and a contact.
  return axios.create({ headers: { "User-Agent": `Layon (${contactEmail})` } });
}
