import { printToFileAsync } from "expo-print";

import { createPdfPrinter } from "@/services/device/adapters/pdfPrinter";

const mockPrintedFile = {
  bytes: async () => Uint8Array.of(37, 80, 68, 70),
  delete: jest.fn(),
};

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: function File() {
    return mockPrintedFile;
  },
}));

beforeEach(() => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });
});

test("createPdfFile prints on A4 rather than the default US Letter", async () => {
  await createPdfPrinter().createPdfFile("Registre", "<p></p>");

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p></p>", width: 595, height: 842 }),
  );
});

test("createPdfFile returns the printed bytes under a safe file name", async () => {
  expect(await createPdfPrinter().createPdfFile("Registre 9/1", "")).toEqual({
    fileName: "Registre 9 1.pdf",
    mimeType: "application/pdf",
    content: await mockPrintedFile.bytes(),
  });
});
