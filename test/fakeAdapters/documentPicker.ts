import type { PickedDocument } from "@/services/device/interfaces/documentPicker";

export function createFakeDocumentPicker() {
  const picker = {
    document: null as PickedDocument | null,
    setDocument(fileName: string, bytes: Uint8Array) {
      picker.document = {
        fileName,
        byteCount: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: () => undefined,
      };
    },
    pickDocument: async () => picker.document,
  };
  return picker;
}
