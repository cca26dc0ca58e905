import { Image, type ImageStyle } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import autumn from "@/assets/images/landscape-autumn.webp";
import dawn from "@/assets/images/landscape-dawn.webp";
import dusk from "@/assets/images/landscape-dusk.webp";
import spring from "@/assets/images/landscape-spring.webp";
import twilight from "@/assets/images/landscape-twilight.webp";
import winter from "@/assets/images/landscape-winter.webp";
import { selectOptionById } from "@/lib/text";
import { radii } from "@/theme";

const LANDSCAPES = [autumn, dawn, dusk, spring, twilight, winter];

interface Props {
  groupId: string;
  /** Replaces the size and shape of a thumbnail. */
  style?: ImageStyle;
}

export function GroupCover({
  groupId,
  style = styles.thumbnail,
}: Props): ReactNode {
  return (
    <Image
      source={selectOptionById(LANDSCAPES, groupId)}
      accessibilityLabel=""
      recyclingKey={groupId}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 54, borderRadius: radii.tile },
});
