import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { FLASK_BACKEND } from "./support/backends";

const MAX_MESSAGE_BYTE_COUNT = 256 * 1024;
// More than the packet's header, event name and other fields.
const ENVELOPE_BYTE_COUNT = 100;

const { createUser, createSocket } = FLASK_BACKEND;
let socket;

function emitPaddedEvent(paddingByteCount: number) {
  return socket.emitWithAck("hunt:join", {
    huntDayId: randomUUID(),
    padding: "a".repeat(paddingByteCount),
  });
}

beforeEach(async () => {
  socket = createSocket((await createUser()).accessToken);
  await once(socket.connect(), "connect");
});

afterEach(() => void socket.disconnect());

test("a socket message just under 256 KB is handled", async () => {
  expect(
    await emitPaddedEvent(MAX_MESSAGE_BYTE_COUNT - ENVELOPE_BYTE_COUNT),
  ).toMatchObject({
    code: "hunt_day_not_found",
  });
});

test("a socket message just over 256 KB closes the socket", async () => {
  await expect(emitPaddedEvent(MAX_MESSAGE_BYTE_COUNT)).rejects.toThrow(
    "disconnected",
  );
});
