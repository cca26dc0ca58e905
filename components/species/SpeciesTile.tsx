import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";

import { SpeciesIcon } from "./SpeciesIcon";

export function SpeciesTile({ species }: { species: string }): ReactNode {
  return (
    <View style={styles.tile}>
      <SpeciesIcon species={species} size={24} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 6, borderRadius: 11, backgroundColor: colors.accentSoft },
});
