import {
  createErrorResponse,
  type FakeServer,
} from "@/test/fakeServer/fakeServer";

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

export function registerMediaRoutes(server: FakeServer) {
  const media = server.getTable("media");

  server.addRoute("POST", "/media", ({ userId, body }) => {
    const [mediaKey] = body.getAll("id");
    const status = media.has(mediaKey) ? 200 : 201;
    media.set(mediaKey, { ownerId: userId });
    return { status, data: { mediaKey } };
  });
  server.addRoute("GET", "/media/:mediaKey", ({ params }) =>
    media.has(params.mediaKey)
      ? { status: 200, data: JPEG_SIGNATURE.buffer }
      : createErrorResponse(404, "media_not_found"),
  );
}
