import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

export function registerObservationsRoutes(server: FakeServer) {
  const observations = server.getTable("observations");

  server.addRoute("POST", "/observations", ({ userId, body }) => {
    const storedObservation = observations.get(body.id);
    if (storedObservation) {
      return storedObservation.userId === userId
        ? { status: 200, data: storedObservation }
        : createErrorResponse(409, "id_conflict");
    }
    observations.set(body.id, {
      accuracyM: null,
      description: "",
      mediaKey: null,
      createdAt: server.getTimestamp(),
      ...body,
      userId,
      status: "submitted",
    });
    return { status: 201, data: observations.get(body.id) };
  });
  server.addRoute("GET", "/observations", ({ userId }) => ({
    status: 200,
    data: [...observations.values()]
      .filter((observation) => observation.userId === userId)
      .reverse(),
  }));
}
