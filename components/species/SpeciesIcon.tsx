import beaver from "@iconify-icons/game-icons/beaver";
import boar from "@iconify-icons/game-icons/boar";
import deer from "@iconify-icons/game-icons/deer";
import dove from "@iconify-icons/game-icons/dove";
import duck from "@iconify-icons/game-icons/duck";
import fox from "@iconify-icons/game-icons/fox";
import goat from "@iconify-icons/game-icons/goat";
import goose from "@iconify-icons/game-icons/goose";
import lynxHead from "@iconify-icons/game-icons/lynx-head";
import pawPrint from "@iconify-icons/game-icons/paw-print";
import rabbit from "@iconify-icons/game-icons/rabbit";
import raccoonHead from "@iconify-icons/game-icons/raccoon-head";
import ramProfile from "@iconify-icons/game-icons/ram-profile";
import raven from "@iconify-icons/game-icons/raven";
import rooster from "@iconify-icons/game-icons/rooster";
import sparrow from "@iconify-icons/game-icons/sparrow";
import stagHead from "@iconify-icons/game-icons/stag-head";
import wolfHead from "@iconify-icons/game-icons/wolf-head";
import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";

import {
  isSpeciesKey,
  SPECIES,
  type SpeciesGroup,
  type SpeciesKey,
} from "@/lib/species";
import { type ColorName, colors } from "@/theme";

type Silhouette = typeof boar;

const GROUP_SILHOUETTES: Record<SpeciesGroup, Silhouette> = {
  big_game: deer,
  small_game: sparrow,
  migratory_bird: sparrow,
  waterfowl: duck,
  other_mammal: pawPrint,
  corvid: raven,
};
const SPECIES_SILHOUETTES: Partial<Record<SpeciesKey, Silhouette>> = {
  wild_boar: boar,
  red_deer: stagHead,
  sika_deer: stagHead,
  mouflon: ramProfile,
  chamois: goat,
  pyrenean_chamois: goat,
  alpine_ibex: goat,
  brown_hare: rabbit,
  mountain_hare: rabbit,
  rabbit,
  alpine_marmot: beaver,
  pheasant: rooster,
  black_grouse: rooster,
  wood_pigeon: dove,
  collared_dove: dove,
  greylag_goose: goose,
  canada_goose: goose,
  red_fox: fox,
  raccoon: raccoonHead,
  coypu: beaver,
  muskrat: beaver,
  wolf: wolfHead,
  lynx: lynxHead,
};

interface Props {
  species: string;
  size: number;
  color?: ColorName;
}

export function SpeciesIcon({
  species,
  size,
  color = "text",
}: Props): ReactNode {
  const { width, height, body } = isSpeciesKey(species)
    ? (SPECIES_SILHOUETTES[species] ??
      GROUP_SILHOUETTES[SPECIES[species].group])
    : pawPrint;
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
      width={size}
      height={size}
      color={colors[color]}
    />
  );
}
