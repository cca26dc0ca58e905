import { createFileName } from "@/lib/fileNames";
import type { PdfPrinter } from "@/services/device/interfaces/pdfPrinter";

/** A web page cannot write a PDF, so this returns the HTML, which the browser can print. */
export function createPdfPrinter(): PdfPrinter {
  return {
    createPdfFile: async (title, html) => ({
      fileName: createFileName(title, "html"),
      mimeType: "text/html",
      content: html,
    }),
  };
}
