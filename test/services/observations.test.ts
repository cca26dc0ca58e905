import { MINUTE_MS } from "@/lib/time";
import { isConfirmationRequired } from "@/lib/validation/observation";
import { getObservations } from "@/services/database/queries/observations";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { createObservation } from "@/services/operations/observations";
import { importPhoto } from "@/services/photos/photoFiles";
import { discardOutboxItem } from "@/services/sync/discardOutboxItem";
import { observationsPull } from "@/services/sync/features/observations";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { fetchOwnObservations } from "@/test/support/api/observations";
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
  phone.transport.interceptor = ({ method }, forwardRequest) =>
    method === "POST" ? null : forwardRequest();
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

  discardOutboxItem(
    phone.session,
    getUnsentItems(phone.session.database)[0].id,
  );

  expect(getObservations(phone.session.database)).toEqual([]);
});

test.each([
  { accuracyM: 100, expected: false },
  { accuracyM: 100.1, expected: true },
])(
  "isConfirmationRequired returns $expected for accuracyM $accuracyM",
  ({ accuracyM, expected }) => {
    expect(
      isConfirmationRequired({
        lat: 46,
        lon: 5,
        accuracyM,
        isConfirmed: false,
      }),
    ).toBe(expected);
  },
);
