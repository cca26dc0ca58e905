import { File, Paths } from "expo-file-system";

import { createFileStore } from "@/services/device/adapters/fileStore";

const fileStore = createFileStore();

test("importFile moves a file from the cache to the document directory", async () => {
  const cachedFile = new File(Paths.cache, "picked.jpg");
  cachedFile.create();

  await fileStore.importFile(cachedFile.uri, "users/1/photos/a.jpg");

  expect([
    cachedFile.exists,
    new File(Paths.document, "users/1/photos/a.jpg").exists,
  ]).toEqual([false, true]);
});

test("writeFile replaces an existing file", async () => {
  await fileStore.writeFile("tiles/12/1/2", Uint8Array.of(1));

  await fileStore.writeFile("tiles/12/1/2", Uint8Array.of(2));

  expect([
    ...new File(await fileStore.findFileUri("tiles/12/1/2")).bytesSync(),
  ]).toEqual([2]);
});

test("deleteDirectory accepts an absent directory", async () => {
  await expect(fileStore.deleteDirectory("absent")).resolves.toBeUndefined();
});

test("createFormPart resolves the path against the current document directory", async () => {
  expect(await fileStore.createFormPart("photos/a.jpg", "image/jpeg")).toEqual({
    uri: `${Paths.document.uri}photos/a.jpg`,
    name: "a.jpg",
    type: "image/jpeg",
  });
});
