import { HOUR_MS } from "@/lib/time";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { createErrorResponse } from "@/test/fakeServer/fakeServer";
import { createNotePhone } from "@/test/support/notes";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime } from "@/test/support/phone";

const REFUSAL = createErrorResponse(400, "bad_request");

test("items queued offline are sent in creation order on reconnection", async () => {
  const { phone, enqueueNote, receivedNotes } = await createNotePhone();
  await phone.setConnected(false);
  ["A", "B", "C"].forEach((note) => enqueueNote(note));

  await phone.setConnected(true);

  expect(receivedNotes).toEqual(["A", "B", "C"]);
});

test("an item of a rolled back transaction is never sent", async () => {
  const { phone, enqueueNote, receivedNotes } = await createNotePhone();

  expect(() =>
    phone.session.database.runTransaction(() => {
      enqueueNote("A");
      throw new Error("Disk full");
    }),
  ).toThrow();
  await advanceTime();

  expect(receivedNotes).toEqual([]);
});

test("a refused item does not block independent items", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("A", REFUSAL);

  ["A", "B", "C"].forEach((note) => enqueueNote(note));
  await advanceTime();

  expect(receivedNotes).toEqual(["B", "C"]);
});

test("an item in backoff delays the later items of its queue", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("A", null);

  ["A", "B"].forEach((note) => enqueueNote(note));
  await advanceTime();

  expect(receivedNotes).toEqual([]);
});

test("a default item in backoff does not delay a live item", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("photo", null);

  enqueueNote("photo");
  enqueueNote("report", { queue: "live" });
  await advanceTime();

  expect(receivedNotes).toEqual(["report"]);
});

test("a live item's parent is sent before a default item in backoff", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("photo", null);

  enqueueNote("photo");
  enqueueNote("hunt");
  enqueueNote("report", { queue: "live", parentKeys: ["hunt"] });
  await advanceTime();

  expect(receivedNotes).toEqual(["hunt", "report"]);
});

test("an emergency item is sent before everything except its parent's creation", async () => {
  const { phone, enqueueNote, receivedNotes } = await createNotePhone();
  await phone.setConnected(false);
  enqueueNote("post");
  enqueueNote("hunt");
  enqueueNote("message", { queue: "live" });
  enqueueNote("alert", { queue: "emergency", parentKeys: ["hunt"] });

  await phone.setConnected(true);

  expect(receivedNotes.slice(0, 2)).toEqual(["hunt", "alert"]);
});

test("the child of a failed creation waits without using an attempt", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("parent", REFUSAL);

  enqueueNote("parent");
  enqueueNote("child", { parentKeys: ["parent"] });
  await advanceTime(HOUR_MS);

  expect(getUnsentItems(phone.session.database)[1]).toMatchObject({
    summary: "child",
    status: "pending",
    errorCode: null,
  });
});

test("a failed edit of a parent does not block its child", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("parent", REFUSAL);

  enqueueNote("parent", { isCreation: false });
  enqueueNote("child", { parentKeys: ["parent"] });
  await advanceTime();

  expect(receivedNotes).toEqual(["child"]);
});

test("a corrected write replaces the failed item of the same kind and entity", async () => {
  const { phone, enqueueNote, faults } = await createNotePhone();
  faults.set("invalid", REFUSAL);
  enqueueNote("invalid", { entityKey: "note" });
  await advanceTime();

  enqueueNote("corrected", { entityKey: "note" });
  await advanceTime();

  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("discarding a creation reverts its descendants, newest first", async () => {
  const { phone, enqueueNote, revertedNotes } = await createNotePhone();
  await phone.setConnected(false);
  enqueueNote("parent");
  enqueueNote("child", { parentKeys: ["parent"] });
  enqueueNote("grandchild", { parentKeys: ["child"] });
  enqueueNote("unrelated");

  discardFirstItem(phone.session);

  expect(revertedNotes).toEqual(["grandchild", "child", "parent"]);
});

test.each([
  { shouldKeepOrder: false, expectedNotes: ["other kind", "corrected"] },
  { shouldKeepOrder: true, expectedNotes: ["corrected", "other kind"] },
])(
  "a replacement with shouldKeepOrder=$shouldKeepOrder is sent as $expectedNotes",
  async ({ shouldKeepOrder, expectedNotes }) => {
    const { enqueueNote, receivedNotes, faults } = await createNotePhone();
    faults.set("invalid", REFUSAL);
    enqueueNote("invalid", { entityKey: "note", isCreation: false });
    enqueueNote("other kind", { entityKey: "note", queue: "live" });
    await advanceTime();

    enqueueNote("corrected", { entityKey: "note", shouldKeepOrder });
    await advanceTime();

    expect(receivedNotes).toEqual(expectedNotes);
  },
);

test("a corrected parent stays in the queue of its live child", async () => {
  const { enqueueNote, receivedNotes, faults } = await createNotePhone();
  faults.set("invalid", REFUSAL).set("photo", null);
  enqueueNote("photo");
  enqueueNote("invalid", { entityKey: "hunt" });
  enqueueNote("report", { queue: "live", parentKeys: ["hunt"] });
  await advanceTime();

  enqueueNote("hunt");
  await advanceTime();

  expect(receivedNotes).toEqual(["hunt", "report"]);
});
