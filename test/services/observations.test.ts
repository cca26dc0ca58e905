import { MINUTE_MS } from "@/lib/time";
import { getObservations } from "@/services/database/queries/observations";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { createObservation } from "@/services/operations/observations";
import { importPhoto } from "@/services/photos/photoFiles";
import { observationsPull } from "@/services/sync/features/observations";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { fetchOwnObservations } from "@/test/support/api/observations";
import { dropWrites } from "@/test/support/interceptors";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

const VALUES = {
  category: "incident",
  lat: 46,
  lon: 5,
  accuracyM: 8,
  description: "",
  mediaKey: null,
} as const;

test("a lost response leaves one observation, one photo and no unsent item", async () => {
  const phone = await createSignedInPhone();
  const mediaKey = await importPhoto(phone.session, PICKED_PHOTO);
  phone.transport.interceptor = ({ path }, forwardRequest) => {
    const response = forwardRequest();
    return path === "/observations" && response.status === 201
      ? null
      : response;
  };

  createObservation(phone.session, { ...VALUES, mediaKey });
  await advanceTime(MINUTE_MS);

  expect(phone.getRequests("POST", "/observations")).toHaveLength(2);
  expect(await fetchOwnObservations(phone.user)).toMatchObject([{ mediaKey }]);
  expect(phone.getRequests("POST", "/media")).toHaveLength(1);
  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("a pull keeps an unsent observation", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropWrites;
  createObservation(phone.session, VALUES);

  await phone.session.pulls.runPull(observationsPull);

  expect(getObservations(phone.session.database)).toHaveLength(1);
});

test("a pull stores the status that a moderator set", async () => {
  const phone = await createSignedInPhone();
  createObservation(phone.session, VALUES);
  await advanceTime();
  const [serverObservation] = phone.server.getTable("observations").values();
  serverObservation.status = "received";

  await phone.session.pulls.runPull(observationsPull);

  expect(getObservations(phone.session.database)).toMatchObject([
    { status: "received" },
  ]);
});

test("discarding an unsent observation deletes its row", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  createObservation(phone.session, VALUES);

  discardFirstItem(phone.session);

  expect(getObservations(phone.session.database)).toEqual([]);
});
