import { type ReactNode, useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { colors } from "@/theme";

const HERO_HEIGHT = 400;

interface SoftCircleProps {
  color: string;
  centerX: number;
  centerY: number;
  radius: number;
  solidRatio: number;
}

function SoftCircle({
  color,
  centerX,
  centerY,
  radius,
  solidRatio,
}: SoftCircleProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={solidRatio} stopColor={color} stopOpacity={1} />
          <Stop offset={0.8} stopColor={color} stopOpacity={0.18} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={centerX}
        cy={centerY}
        r={radius}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

export function HeroBackground(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.background}>
      <Svg width={width} height={HERO_HEIGHT}>
        <SoftCircle
          color={colors.accentTint}
          centerX={30}
          centerY={20}
          radius={290}
          solidRatio={0.3}
        />
        <SoftCircle
          color={colors.primaryTint}
          centerX={width}
          centerY={150}
          radius={200}
          solidRatio={0.15}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
