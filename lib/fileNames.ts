const MAX_STEM_LENGTH = 50;

/** Builds a file name from user text, without the characters that file systems and URIs reserve. */
export function createFileName(title: string, extension: string): string {
  const stem = [...title.replace(/[\s/\\:*?"<>|#%.[\]{}^`]+/g, " ").trim()]
    .slice(0, MAX_STEM_LENGTH)
    .join("");
  return `${stem || "Layon"}.${extension}`;
}
