/** Counts as the server does; `length` counts an emoji as two. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0] ?? "";
}

export function getInitials(displayName: string): string {
  const words = splitWords(displayName);
  const outerWords =
    words.length > 2 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join("");
}

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("œ", "oe")
    .replaceAll("’", "'")
    .replaceAll("-", " ");
}

/** Returns whether `text` contains every word of `query`, ignoring accents and case. */
export function matchesSearch(text: string, query: string): boolean {
  const searchText = normalizeSearchText(text);
  return splitWords(normalizeSearchText(query)).every((word) =>
    searchText.includes(word),
  );
}

/** Returns the same option for the same `id` on every device. */
export function selectOptionById<Option>(
  options: readonly Option[],
  id: string,
): Option {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return options[checksum % options.length];
}
