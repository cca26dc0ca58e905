import type { SharedFile } from "@/services/device/interfaces/shareSheet";

export function createFakeShareSheet() {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (file: SharedFile) => void sharedFiles.push(file),
    shareText: async () => undefined,
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
}
