import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import landscape from "@/assets/images/landscape-dawn.webp";
import {
  Cover,
  COVER_CARD_OVERLAP,
  CoverBar,
  isCoverCollapsed,
} from "@/components/common/Cover";
import { Screen } from "@/components/common/Screen";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { useHuntLocation } from "@/hooks/hunts/useHuntLocation";
import { useMapStatusBarStyle } from "@/hooks/map/useBaseLayer";
import type { LoadState } from "@/hooks/usePull";
import { canManageInvitees, type HuntPhase } from "@/lib/huntTiming";
import type { HuntDayView } from "@/services/database/queries/huntDays";
import { spacing } from "@/theme";

import { HuntDayMenu } from "./HuntDayMenu";
import { InviteeList } from "./InviteeList";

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
      <CoverBar
        title={huntDay.title}
        isCollapsed={isCollapsed}
        action={
          <HuntDayMenu
            huntDay={huntDay}
            phase={phase}
            isFloating={!isCollapsed}
          />
        }
      />
      <InviteeList
        huntDay={huntDay}
        isEditable={canManageInvitees(huntDay, phase)}
        loadState={loadState}
        onScroll={(event) => setIsCollapsed(isCoverCollapsed(event))}
      >
        <Cover>
          {hasMap ? (
            <TerritoryMap
              territoryId={huntDay.territoryId}
              isInteractive={false}
              padding={{ top: topInset, bottom: COVER_CARD_OVERLAP }}
            />
          ) : (
            <Image
              source={landscape}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
        </Cover>
        <View style={styles.cards}>{children}</View>
      </InviteeList>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.gap, paddingBottom: spacing.gap },
});
