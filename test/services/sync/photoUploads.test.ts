import { MINUTE_MS } from "@/lib/time";
import { updateProfile } from "@/services/operations/profile";
import { importPhoto } from "@/services/photos/photoFiles";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { discardFirstItem } from "@/test/support/outbox";
import { advanceTime, createSignedInPhone } from "@/test/support/phone";

async function queueProfilePhoto(phone) {
  const photoKey = await importPhoto(phone.session, PICKED_PHOTO);
  updateProfile(phone.session, { photoKey });
  await advanceTime();
  return photoKey;
}

function dropProfileUpdates({ method }, forwardRequest) {
  return method === "PATCH" ? null : forwardRequest();
}

test("a retry does not upload a photo again", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropProfileUpdates;

  await queueProfilePhoto(phone);
  await advanceTime(MINUTE_MS);

  expect(phone.getRequests("POST", "/media")).toHaveLength(1);
});

test("a retry uploads again a photo that the server no longer knows", async () => {
  const phone = await createSignedInPhone();
  phone.transport.interceptor = dropProfileUpdates;
  const photoKey = await queueProfilePhoto(phone);

  phone.server.getTable("media").clear();
  phone.transport.interceptor = null;
  await advanceTime(MINUTE_MS);

  expect((await phone.user.api.get("/me")).data.photoKey).toBe(photoKey);
});

test("discarding an item deletes its unsent photo", async () => {
  const phone = await createSignedInPhone();
  await phone.setConnected(false);
  await queueProfilePhoto(phone);

  discardFirstItem(phone.session);
  await advanceTime();

  expect(phone.adapters.fileStore.files.size).toBe(0);
});

test("an item discarded during its photo's upload is not sent", async () => {
  const phone = await createSignedInPhone();
  const { session } = phone;
  phone.transport.interceptor = ({ path }, forwardRequest) => {
    if (path === "/media") {
      discardFirstItem(session);
    }
    return forwardRequest();
  };

  await queueProfilePhoto(phone);

  expect(phone.getRequests("PATCH", "/me")).toEqual([]);
});
