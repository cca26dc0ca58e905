import { enqueueWrite, type OutboxWrite } from "@/services/sync/outbox";
import type { OutboxHandler } from "@/services/sync/types";
import type { FakeResponse } from "@/test/fakeServer/fakeServer";

import { createSignedInPhone } from "./phone";

/** A phone with a minimal "note" entity, for testing the outbox's rules apart from any feature. */
export async function createNotePhone() {
  const phone = await createSignedInPhone();
  const receivedNotes: string[] = [];
  const revertedNotes: string[] = [];
  /** The response to a note in place of 201. Null loses the request. */
  const faults = new Map<string, FakeResponse | null>();

  const createHandler = (queue): OutboxHandler<string> => ({
    kind: `${queue}Note`,
    queue,
    labelKey: "sync.title",
    sendPayload: ({ api }, note) => api.post("/notes", { note }),
    revertWrite: (_session, note) => void revertedNotes.push(note),
  });
  phone.session.sender.startSending(
    ["emergency", "live", "default"].map(createHandler),
  );

  phone.transport.interceptor = ({ path, body }, forwardRequest) => {
    if (path !== "/notes") {
      return forwardRequest();
    }
    if (faults.has(body.note)) {
      return faults.get(body.note);
    }
    receivedNotes.push(body.note);
    return { status: 201 };
  };

  function enqueueNote(
    note: string,
    {
      queue = "default",
      ...write
    }: Partial<OutboxWrite<string>> & { queue?: string } = {},
  ) {
    enqueueWrite(phone.session, createHandler(queue), {
      entityKey: note,
      payload: note,
      summary: note,
      isCreation: true,
      ...write,
    });
  }

  return { phone, enqueueNote, receivedNotes, revertedNotes, faults };
}
