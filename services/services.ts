import {
  type Authentication,
  createAuthentication,
} from "./authentication/authentication";
import type { Adapters } from "./device/interfaces";
import {
  type ConnectivityStore,
  createConnectivityStore,
} from "./sync/connectivity";

/** What exists before sign-in. An entry point builds it once from its adapters. */
export interface Services {
  adapters: Adapters;
  connectivity: ConnectivityStore;
  authentication: Authentication;
}

export function createServices(adapters: Adapters): Services {
  const connectivity = createConnectivityStore(adapters.deviceMonitor);
  return {
    adapters,
    connectivity,
    authentication: createAuthentication(adapters, connectivity),
  };
}
