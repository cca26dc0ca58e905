import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/lib/time";
import { getSyncStatus } from "@/services/database/queries/outboxItems";
import { retryOutboxItem } from "@/services/sync/outbox";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { createNotePhone } from "@/test/support/notes";
import { advanceTime } from "@/test/support/phone";

const SERVER_ERROR = createErrorResponse(500, "server_error");

function getAttemptOffsetsS(phone) {
  const requests = phone.getRequests("POST", "/notes");
  return requests.map(
    (request) => (request.sentAtMs - requests[0].sentAtMs) / SECOND_MS,
  );
}

test("requests that fail for 60 s are attempted at 0, 5, 35 and 155 s", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("A", null);

  enqueueNote("A");
  await advanceTime(MINUTE_MS);
  faults.clear();
  await advanceTime(HOUR_MS);

  expect(getAttemptOffsetsS(phone)).toEqual([0, 5, 35, 155]);
});

test("a 4xx fails the item after one attempt, with its code", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("A", createErrorResponse(400, "bad_request"));

  enqueueNote("A");
  await advanceTime(HOUR_MS);

  expect(getAttemptOffsetsS(phone)).toHaveLength(1);
  expect(getSyncStatus(phone.session.database, "A")).toMatchObject({
    failedItem: { errorCode: "bad_request" },
  });
});

test("a 429 is retried after Retry-After", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("A", {
    ...createErrorResponse(429, "rate_limited"),
    headers: { "retry-after": "42" },
  });

  enqueueNote("A");
  await advanceTime(MINUTE_MS);

  expect(getAttemptOffsetsS(phone)).toEqual([0, 42]);
});

test("an item fails after ten attempts", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("A", SERVER_ERROR);

  enqueueNote("A");
  await advanceTime(2 * HOUR_MS);

  expect(getAttemptOffsetsS(phone)).toHaveLength(10);
  expect(getSyncStatus(phone.session.database, "A").state).toBe("failed");
});

test("retry sends a failed item again", async () => {
  const { phone, enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("A", createErrorResponse(403, "forbidden"));
  enqueueNote("A");
  await advanceTime();
  faults.clear();

  retryOutboxItem(
    phone.session,
    getSyncStatus(phone.session.database, "A").failedItem.id,
  );
  await advanceTime();

  expect(receivedNotes).toEqual(["A"]);
});

test("an item that failed without any response is sent when the server next answers", async () => {
  const { phone, enqueueNote, receivedNotes } = await createNotePhone();
  const workingInterceptor = phone.transport.interceptor;
  phone.transport.interceptor = () => null;
  enqueueNote("A");
  await advanceTime(2 * HOUR_MS);
  expect(getSyncStatus(phone.session.database, "A").state).toBe("failed");

  phone.transport.interceptor = workingInterceptor;
  await advanceTime(MINUTE_MS);

  expect(receivedNotes).toEqual(["A"]);
});

test("eight hours offline use no attempt", async () => {
  const { phone, enqueueNote } = await createNotePhone();
  await phone.setConnected(false);

  enqueueNote("A");
  await advanceTime(8 * HOUR_MS);
  await phone.setConnected(true);

  expect(getAttemptOffsetsS(phone)).toHaveLength(1);
});

test("return to the foreground ends a backoff", async () => {
  const { phone, enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("A", SERVER_ERROR);
  enqueueNote("A");
  await advanceTime(MINUTE_MS);
  faults.clear();

  phone.adapters.deviceMonitor.setForeground(false);
  phone.adapters.deviceMonitor.setForeground(true);
  await advanceTime();

  expect(receivedNotes).toEqual(["A"]);
});

test("an emergency item is retried every 5 s without an attempt limit", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("alert", null);

  enqueueNote("alert", { queue: "emergency" });
  await advanceTime(100 * SECOND_MS);

  expect(getAttemptOffsetsS(phone)).toEqual(
    Array.from({ length: 21 }, (_, attemptIndex) => attemptIndex * 5),
  );
});

test("setting the device clock back does not extend a backoff", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("alert", SERVER_ERROR);
  enqueueNote("alert", { queue: "emergency" });
  await advanceTime();
  faults.clear();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(5 * SECOND_MS);

  expect(receivedNotes).toEqual(["alert"]);
});
