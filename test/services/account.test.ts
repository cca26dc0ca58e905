import { MINUTE_MS } from "@/lib/time";
import { deleteAccount } from "@/services/operations/account";
import { importPhoto } from "@/services/photos/photoFiles";
import { profilePull } from "@/services/sync/features/accounts";
import { getDraft, saveDraft } from "@/stores/draftStore";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { dropResponses } from "@/test/support/interceptors";
import {
  advanceTime,
  createSignedInPhone,
  type Phone,
} from "@/test/support/phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

async function failDeletion(phone: Phone, interceptor) {
  phone.transport.interceptor = interceptor;
  await expect(deleteAccount(phone.session)).rejects.toThrow("Network Error");
  await advanceTime();
  phone.transport.interceptor = null;
}

test("deleteAccount deletes the database, files and drafts", async () => {
  const phone = await createSignedInPhone();
  await importPhoto(phone.session, PICKED_PHOTO);
  saveDraft(phone.user.id, "observation", { description: "Clôture cassée" });

  await deleteAccount(phone.session);
  await advanceTime();

  expect(phone.adapters.sqliteDriver.connections.size).toBe(0);
  expect(phone.adapters.fileStore.files.size).toBe(0);
  expect(getDraft(phone.user.id, "observation")).toBeUndefined();
});

test("a deletion whose response is lost deletes the database after a restart", async () => {
  const phone = await createSignedInPhone();
  await failDeletion(phone, dropResponses);

  await phone.restartApp();

  expect(phone.adapters.sqliteDriver.connections.size).toBe(0);
});

test("a deletion that never reached the server keeps the sign-in", async () => {
  const phone = await createSignedInPhone();

  await failDeletion(phone, () => null);
  await advanceTime(MINUTE_MS);

  expect(phone.session).not.toBeNull();
});

test("an expiry after a failed deletion and a token refresh keeps the database", async () => {
  const phone = await createSignedInPhone();
  await failDeletion(phone, () => null);
  await phone.session.tokens.refreshAccessToken();

  phone.server.accessTokens.clear();
  phone.server.refreshTokens.clear();
  await phone.session.pulls.runPull(profilePull);
  await advanceTime();

  expect(phone.services.authentication.store.getState().status).toBe("expired");
  expect(phone.adapters.sqliteDriver.connections.size).toBe(1);
});
