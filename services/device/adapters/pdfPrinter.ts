import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { createFileName } from "@/lib/fileNames";
import { PAGE_MARGIN_PT } from "@/services/exports/register/styles";
import type { PdfPrinter } from "@/services/device/interfaces/pdfPrinter";

const A4_SIZE_PT = { width: 595, height: 842 };

export function createPdfPrinter(): PdfPrinter {
  return {
    async createPdfFile(title, html) {
      const { uri } = await printToFileAsync({
        html,
        ...A4_SIZE_PT,
        // For iOS. Android reads the document's @page rule.
        margins: {
          top: PAGE_MARGIN_PT,
          right: PAGE_MARGIN_PT,
          bottom: PAGE_MARGIN_PT,
          left: PAGE_MARGIN_PT,
        },
        // Android would otherwise apply the system's font scale.
        textZoom: 100,
      });
      const temporaryFile = new File(uri);
      const content = await temporaryFile.bytes();
      temporaryFile.delete();
      return {
        fileName: createFileName(title, "pdf"),
        mimeType: "application/pdf",
        content,
      };
    },
  };
}
