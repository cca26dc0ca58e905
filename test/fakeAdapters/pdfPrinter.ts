/** The file's content is the HTML that it was given. */
export function createFakePdfPrinter() {
  return {
    createPdfFile: async (title: string, html: string) => ({
      fileName: `${title}.pdf`,
      mimeType: "application/pdf",
      content: html,
    }),
  };
}
