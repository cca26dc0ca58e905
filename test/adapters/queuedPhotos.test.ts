import { Directory, File, Paths } from "expo-file-system";

import { createFileStore } from "@/services/device/adapters/fileStore";
import { createPost } from "@/services/operations/posts";
import { getPhotoPath, importPhoto } from "@/services/photos/photoFiles";
import { PICKED_PHOTO } from "@/test/fakeAdapters/photoPicker";
import { createSignedInPhone } from "@/test/support/phone";

test("a queued photo uploads after the cache is cleared and the app's container moves", async () => {
  const phone = await createSignedInPhone();
  const fileStore = Object.assign(phone.adapters.fileStore, createFileStore());
  const createFormPart = jest.spyOn(fileStore, "createFormPart");
  const cachedFile = new File(Paths.cache, "ImageManipulator/photo.jpg");
  cachedFile.create({ intermediates: true });
  cachedFile.write("JPEG content");
  phone.adapters.photoPicker.encodeJpeg = async () => cachedFile.uri;
  await phone.setConnected(false);
  const mediaKey = await importPhoto(phone.session, PICKED_PHOTO);
  const postId = createPost(phone.session, {
    text: "",
    audience: "friends",
    groupId: null,
    mediaKeys: [mediaKey],
  });

  // An iOS update keeps the documents under a new absolute path.
  cachedFile.parentDirectory.delete();
  const photoPath = getPhotoPath(phone.user.id, mediaKey);
  const movedDocuments = new Directory("file:///mock/updated/document/");
  const movedFile = new File(movedDocuments, photoPath);
  movedFile.parentDirectory.create({ intermediates: true });
  await new File(Paths.document, photoPath).move(movedFile);
  jest.spyOn(Paths, "document", "get").mockReturnValue(movedDocuments);
  await phone.restartApp();
  await phone.setConnected(true);

  const uploadedPart = await createFormPart.mock.results[0].value;
  expect(new File(uploadedPart.uri).textSync()).toBe("JPEG content");
  expect(phone.server.getTable("posts").get(postId).mediaKeys).toEqual([
    mediaKey,
  ]);
});
