import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import { formatSpecies } from "@/lib/species";
import { colors } from "@/theme";

import { SpeciesIcon } from "./SpeciesIcon";

const COMMON_SPECIES = [
  "wild_boar",
  "roe_deer",
  "red_deer",
  "red_fox",
  "brown_hare",
];
const ICON_SIZE = 42;

interface Props {
  /** Empty if none is selected. */
  species: string;
  onChange: (species: string) => void;
  onSearchPress: () => void;
}

/** The common species, and a last tile that opens the search and shows its result. */
export function SpeciesGrid({
  species,
  onChange,
  onSearchPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOtherSelected = species !== "" && !COMMON_SPECIES.includes(species);

  return (
    <OptionGrid columnCount={3}>
      {COMMON_SPECIES.map((key) => (
        <OptionTile
          key={key}
          label={formatSpecies(key)}
          isSelected={key === species}
          onPress={() => onChange(key)}
        >
          <SpeciesIcon
            species={key}
            size={ICON_SIZE}
            color={key === species ? "primary" : "text"}
          />
        </OptionTile>
      ))}
      <OptionTile
        label={
          isOtherSelected ? formatSpecies(species) : t("live.report.other")
        }
        isSelected={isOtherSelected}
        onPress={onSearchPress}
      >
        {isOtherSelected ? (
          <SpeciesIcon species={species} size={ICON_SIZE} color="primary" />
        ) : (
          <MagnifyingGlassIcon size={ICON_SIZE} color={colors.text} />
        )}
      </OptionTile>
    </OptionGrid>
  );
}
