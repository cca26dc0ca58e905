import type { SharedFile } from "@/services/device/interfaces/shareSheet";

export function createFakeShareSheet() {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: async (file: SharedFile) => void sharedFiles.push(file),
    shareText: async (message: string) => void sharedTexts.push(message),
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
}
