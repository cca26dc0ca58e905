import { FakeServer } from "./fakeServer";
import * as routeModules from "./routes";

export function createFakeServer() {
  const server = new FakeServer();
  Object.values(routeModules).forEach((registerRoutes) =>
    registerRoutes(server),
  );
  return server;
}
