// SQLite orders text by code point, which puts "Émile" after "Zoé".
export const compareNames = new Intl.Collator("fr").compare;

export function sortByDisplayName<Item extends { displayName: string }>(
  items: Item[],
): Item[] {
  return [...items].sort((first, second) =>
    compareNames(first.displayName, second.displayName),
  );
}
