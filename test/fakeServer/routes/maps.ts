import type { FakeServer } from "@/test/fakeServer/fakeServer";

export function registerMapsRoutes(server: FakeServer) {
  server.addRoute("GET", "/map-rasters", () => ({
    status: 200,
    data: [...server.getTable("mapRasters").values()],
  }));
}
