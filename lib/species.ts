import { i18next } from "@/locales";

import { capitalizeText } from "./formatting";
import { matchesSearch } from "./text";

/** What can be reported, not what may be shot. `gender` is that of the French name. */
export const SPECIES = {
  wild_boar: { group: "big_game", gender: "masculine" },
  roe_deer: { group: "big_game", gender: "masculine" },
  red_deer: { group: "big_game", gender: "masculine" },
  fallow_deer: { group: "big_game", gender: "masculine" },
  sika_deer: { group: "big_game", gender: "masculine" },
  mouflon: { group: "big_game", gender: "masculine" },
  chamois: { group: "big_game", gender: "masculine" },
  pyrenean_chamois: { group: "big_game", gender: "masculine" },
  alpine_ibex: { group: "big_game", gender: "masculine" },
  brown_hare: { group: "small_game", gender: "masculine" },
  mountain_hare: { group: "small_game", gender: "masculine" },
  rabbit: { group: "small_game", gender: "masculine" },
  alpine_marmot: { group: "small_game", gender: "feminine" },
  pheasant: { group: "small_game", gender: "masculine" },
  grey_partridge: { group: "small_game", gender: "feminine" },
  red_legged_partridge: { group: "small_game", gender: "feminine" },
  black_grouse: { group: "small_game", gender: "masculine" },
  rock_ptarmigan: { group: "small_game", gender: "masculine" },
  woodcock: { group: "migratory_bird", gender: "feminine" },
  wood_pigeon: { group: "migratory_bird", gender: "masculine" },
  collared_dove: { group: "migratory_bird", gender: "feminine" },
  quail: { group: "migratory_bird", gender: "feminine" },
  song_thrush: { group: "migratory_bird", gender: "feminine" },
  redwing: { group: "migratory_bird", gender: "feminine" },
  fieldfare: { group: "migratory_bird", gender: "feminine" },
  blackbird: { group: "migratory_bird", gender: "masculine" },
  mallard: { group: "waterfowl", gender: "masculine" },
  teal: { group: "waterfowl", gender: "feminine" },
  wigeon: { group: "waterfowl", gender: "masculine" },
  pintail: { group: "waterfowl", gender: "masculine" },
  shoveler: { group: "waterfowl", gender: "masculine" },
  gadwall: { group: "waterfowl", gender: "masculine" },
  greylag_goose: { group: "waterfowl", gender: "feminine" },
  canada_goose: { group: "waterfowl", gender: "feminine" },
  coot: { group: "waterfowl", gender: "feminine" },
  common_snipe: { group: "waterfowl", gender: "feminine" },
  red_fox: { group: "other_mammal", gender: "masculine" },
  badger: { group: "other_mammal", gender: "masculine" },
  stone_marten: { group: "other_mammal", gender: "feminine" },
  pine_marten: { group: "other_mammal", gender: "feminine" },
  raccoon: { group: "other_mammal", gender: "masculine" },
  coypu: { group: "other_mammal", gender: "masculine" },
  muskrat: { group: "other_mammal", gender: "masculine" },
  carrion_crow: { group: "corvid", gender: "feminine" },
  rook: { group: "corvid", gender: "masculine" },
  magpie: { group: "corvid", gender: "feminine" },
  jay: { group: "corvid", gender: "masculine" },
  wolf: { group: "other_mammal", gender: "masculine" },
  lynx: { group: "other_mammal", gender: "masculine" },
} as const;
export const REPORT_KINDS = ["seen", "shot", "wounded", "missed"] as const;

export type SpeciesKey = keyof typeof SPECIES;
export type SpeciesGroup = (typeof SPECIES)[SpeciesKey]["group"];
export type ReportKind = (typeof REPORT_KINDS)[number];

export interface SpeciesFields {
  species: SpeciesKey | "other";
  /** The name that the user typed for "other". */
  speciesName?: string | null;
}

export interface AnimalCount extends SpeciesFields {
  kind: ReportKind;
  count: number;
}

const SPECIES_KEYS = Object.keys(SPECIES) as SpeciesKey[];
const SIGHTING_ONLY_SPECIES = ["wolf", "lynx"];

export function isSpeciesKey(species: string): species is SpeciesKey {
  return SPECIES_KEYS.includes(species as SpeciesKey);
}

/** `choice` is the value of a form's species field: a SpeciesKey or a typed name. */
export function parseSpeciesChoice(choice: string): Required<SpeciesFields> {
  return isSpeciesKey(choice)
    ? { species: choice, speciesName: null }
    : { species: "other", speciesName: choice };
}

export function getSpeciesChoice({
  species,
  speciesName,
}: SpeciesFields): string {
  return speciesName ?? species;
}

export function isReportKindAllowed(
  species: string,
  kind: ReportKind,
): boolean {
  return kind === "seen" || !SIGHTING_ONLY_SPECIES.includes(species);
}

/** "Chevreuil". `species` is a SpeciesKey or a typed name. */
export function formatSpecies(species: string): string {
  return capitalizeText(
    isSpeciesKey(species)
      ? i18next.t(`species.names.${species}`, { count: 1 })
      : species,
  );
}

/** "Prélevé". */
export function formatReportKind(kind: ReportKind): string {
  return capitalizeText(
    i18next.t(`species.participles.masculine.${kind}`, { count: 1 }),
  );
}

/** "2 bécasses prélevées". A typed name has no known plural or gender, so it gives "2 × Vanneau (vu)". */
export function formatAnimalCount({
  kind,
  species,
  speciesName,
  count,
}: AnimalCount): string {
  if (!isSpeciesKey(species)) {
    return `${count} × ${formatSpecies(speciesName ?? species)} (${formatReportKind(kind).toLowerCase()})`;
  }
  const name = i18next.t(`species.names.${species}`, { count });
  const participle = i18next.t(
    `species.participles.${SPECIES[species].gender}.${kind}`,
    { count },
  );
  return `${count} ${name} ${participle}`;
}

/** The grammatical gender of the French name. An unlisted `species` is masculine. */
export function getSpeciesGender(species: string): "masculine" | "feminine" {
  return isSpeciesKey(species) ? SPECIES[species].gender : "masculine";
}

/** Returns the species whose name or aliases match `query`, in the order of SPECIES. */
export function searchSpecies(query: string): SpeciesKey[] {
  return SPECIES_KEYS.filter((key) => {
    const pluralName = i18next.t(`species.names.${key}`, { count: 2 });
    const aliases = i18next.t(`species.aliases.${key}`, {
      defaultValue: "",
      fallbackLng: false,
    });
    return matchesSearch(
      `${formatSpecies(key)} ${pluralName} ${aliases}`,
      query,
    );
  });
}
