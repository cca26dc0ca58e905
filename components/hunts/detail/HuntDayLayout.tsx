import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import landscape from "@/assets/images/landscape-dawn.webp";
import { AppText } from "@/components/common/AppText";
import { BackButton } from "@/components/common/BackButton";
import { Screen } from "@/components/common/Screen";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { useHuntLocation } from "@/hooks/hunts/useHuntLocation";
import { useMapStatusBarStyle } from "@/hooks/map/useBaseLayer";
import type { LoadState } from "@/hooks/usePull";
import { canManageInvitees, type HuntPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { colors, sizes, spacing } from "@/theme";

import { HuntDayMenu } from "./HuntDayMenu";
import { InviteeList } from "./InviteeList";

const COVER_HEIGHT = 200;
const CARD_OVERLAP = 24;
const BAR_HEIGHT = sizes.roundButton + 24;
const COLLAPSE_OFFSET = COVER_HEIGHT - CARD_OVERLAP - BAR_HEIGHT;

interface Props {
  huntDay: HuntDayView;
  phase: HuntPhase;
  loadState: LoadState;
  /** The cards between the cover and the invitees. */
  children: ReactNode;
  footer: ReactNode;
}

/** A map or a landscape under a bar, which becomes opaque when the cards scroll up to it. */
export function HuntDayLayout({
  huntDay,
  phase,
  loadState,
  children,
  footer,
}: Props): ReactNode {
  const { top: topInset } = useSafeAreaInsets();
  const mapStatusBarStyle = useMapStatusBarStyle();
  const hasMap = useHuntLocation(huntDay) !== null;
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <Screen
      isEdgeToEdge
      statusBarStyle={hasMap && !isCollapsed ? mapStatusBarStyle : "dark"}
    >
      <View
        style={[
          styles.bar,
          { height: topInset + BAR_HEIGHT, paddingTop: topInset },
          isCollapsed && styles.collapsedBar,
        ]}
      >
        <BackButton isFloating={!isCollapsed} />
        {isCollapsed && (
          <AppText
            variant="header"
            isCentered
            numberOfLines={2}
            style={styles.title}
          >
            {huntDay.title}
          </AppText>
        )}
        <HuntDayMenu
          huntDay={huntDay}
          phase={phase}
          isFloating={!isCollapsed}
        />
      </View>
      <InviteeList
        huntDay={huntDay}
        isEditable={canManageInvitees(huntDay, phase)}
        loadState={loadState}
        onScroll={(offset) => setIsCollapsed(offset > COLLAPSE_OFFSET)}
      >
        <View style={[styles.cover, { height: topInset + COVER_HEIGHT }]}>
          {hasMap ? (
            <TerritoryMap
              territoryId={huntDay.territoryId}
              isInteractive={false}
              padding={{ top: topInset, bottom: CARD_OVERLAP }}
            />
          ) : (
            <Image
              source={landscape}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.cards}>{children}</View>
      </InviteeList>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.gap,
    paddingHorizontal: 16,
    pointerEvents: "box-none",
  },
  collapsedBar: { backgroundColor: colors.background, pointerEvents: "auto" },
  title: { flex: 1 },
  cover: {
    marginHorizontal: -spacing.cardMargin,
    marginBottom: -CARD_OVERLAP,
    backgroundColor: colors.skeleton,
  },
  cards: { gap: spacing.gap, paddingBottom: spacing.gap },
});
