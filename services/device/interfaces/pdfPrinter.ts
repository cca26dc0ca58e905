import type { SharedFile } from "./shareSheet";

export interface PdfPrinter {
  /** Lays `html` out on A4 pages, and returns a file named after `title`. */
  createPdfFile(title: string, html: string): Promise<SharedFile>;
}
