import type { ShareSheet } from "@/services/device/interfaces/shareSheet";

function downloadFile(file: File): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** Downloads what a phone would share. */
export function createShareSheet(): ShareSheet {
  return {
    shareFile: async ({ fileName, mimeType, content }) =>
      downloadFile(new File([content.slice()], fileName, { type: mimeType })),
    shareText: async (message) =>
      downloadFile(new File([message], "message.txt", { type: "text/plain" })),
    deleteSharedFiles: async () => undefined,
  };
}
