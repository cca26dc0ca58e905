import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect, useRef, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AlertBars } from "@/components/alerts/AlertBars";
import { AlertMarkers } from "@/components/alerts/AlertMarkers";
import { Screen } from "@/components/common/Screen";
import { MapControls } from "@/components/map/MapControls";
import { OwnPositionMarker } from "@/components/map/OwnPositionMarker";
import { TerritoryMap } from "@/components/map/TerritoryMap";
import { DrivePill } from "@/components/rosters/drives/DrivePill";
import { LiveStandCard } from "@/components/rosters/stands/LiveStandCard";
import { OwnStandMarker } from "@/components/rosters/stands/OwnStandMarker";
import { useMapStatusBarStyle } from "@/hooks/map/useBaseLayer";
import type { MapHandle } from "@/hooks/map/useMapCamera";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useSession } from "@/hooks/useSession";
import type { Coordinate } from "@/lib/geometry/types";
import { MAX_MAP_ZOOM } from "@/lib/maps/camera";
import type { LiveHunt } from "@/services/database/queries/liveHunts";
import { getCurrentOwnAssignments } from "@/services/database/queries/standPlans";
import { openLiveMode } from "@/services/operations/live";
import { spacing } from "@/theme";

import { ChatDrawer } from "./chat/ChatDrawer";
import { LiveHeader } from "./LiveHeader";
import { ParticipantMarkers } from "./markers/ParticipantMarkers";
import { ReportMarkers } from "./markers/ReportMarkers";
import { NoNetworkNotice } from "./NoNetworkNotice";
import { ParticipantsSheet } from "./ParticipantsSheet";
import { ReportSheet } from "./report/ReportSheet";
import { SharingConsentPanel } from "./SharingConsentPanel";
import { SharingNotice } from "./SharingNotice";

const ESTIMATED_HEADER_HEIGHT = 72;
const ESTIMATED_DRAWER_HEIGHT = 148;
const MIN_FRAME_HEIGHT = 200;
const OVERLAY_MARGIN = 12;
const GROUP_ZOOM_STEP = 2;

export function LiveHuntScreen({ hunt }: { hunt: LiveHunt }): ReactNode {
  // The release rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const session = useSession();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const bottomPadding = useBottomPadding();
  const statusBarStyle = useMapStatusBarStyle();
  const ownAssignments = useDatabaseQuery(getCurrentOwnAssignments, hunt.id);
  const mapRef = useRef<MapHandle>(null);
  const [drawerHeight, setDrawerHeight] = useState(
    ESTIMATED_DRAWER_HEIGHT + bottomPadding,
  );
  const [mapAreaTop, setMapAreaTop] = useState(
    insets.top + ESTIMATED_HEADER_HEIGHT,
  );
  const [isChatExpanded, setIsChatExpanded] = useState(false);
  const [visibleSheet, setVisibleSheet] = useState<
    "participants" | "report" | null
  >(null);
  const isConsentPending = hunt.sharing === "unanswered";
  // The territory is framed below the notices, so that they cover no participant.
  const mapPadding = {
    top: Math.min(
      mapAreaTop - OVERLAY_MARGIN,
      windowHeight - drawerHeight - MIN_FRAME_HEIGHT,
    ),
    bottom: drawerHeight,
  };

  useEffect(() => openLiveMode(session, hunt.id), [session, hunt.id]);

  function showOnMap(coordinate: Coordinate): void {
    setVisibleSheet(null);
    setIsChatExpanded(false);
    mapRef.current?.moveTo(coordinate);
  }

  function showGroupMembers(coordinate: Coordinate, zoom: number): void {
    if (zoom + GROUP_ZOOM_STEP <= MAX_MAP_ZOOM) {
      mapRef.current?.moveTo(coordinate, zoom + GROUP_ZOOM_STEP);
    } else {
      // No zoom separates people who stand together. The list has the age of each fix.
      setVisibleSheet("participants");
    }
  }

  return (
    <Screen isEdgeToEdge statusBarStyle={statusBarStyle}>
      <TerritoryMap
        ref={mapRef}
        territoryId={hunt.territoryId}
        padding={mapPadding}
        hasScale
      >
        {ownAssignments.map((assignment) => (
          <OwnStandMarker key={assignment.driveId} stand={assignment} />
        ))}
        <ReportMarkers huntDayId={hunt.id} />
        <OwnPositionMarker />
        <ParticipantMarkers
          huntDayId={hunt.id}
          onGroupPress={showGroupMembers}
        />
        <AlertMarkers huntDayId={hunt.id} />
      </TerritoryMap>
      <KeyboardAvoidingView
        behavior="padding"
        // A prop, because this view inlines its style, where the browser preview ignores "box-none".
        pointerEvents="box-none"
        keyboardVerticalOffset={spacing.gap - bottomPadding}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <View style={styles.header}>
          <LiveHeader
            hunt={hunt}
            onTitlePress={() => setVisibleSheet("participants")}
          />
          <AlertBars isFloating />
        </View>
        {!isChatExpanded && (
          <>
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.noticeScrollView}
              contentContainerStyle={styles.notices}
            >
              <NoNetworkNotice />
              {!isConsentPending && (
                <>
                  <SharingNotice hunt={hunt} />
                  <DrivePill hunt={hunt} />
                  {ownAssignments.length > 0 && (
                    <LiveStandCard
                      assignments={ownAssignments}
                      timeZone={hunt.timeZone}
                    />
                  )}
                </>
              )}
            </ScrollView>
            <View
              // A hidden screen has no size.
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height > 0 && setMapAreaTop(layout.y)
              }
              style={styles.mapArea}
            >
              {!isConsentPending && (
                <MapControls mapRef={mapRef} territoryId={hunt.territoryId} />
              )}
            </View>
          </>
        )}
        {isConsentPending ? (
          <SharingConsentPanel hunt={hunt} onHeightChange={setDrawerHeight} />
        ) : (
          <ChatDrawer
            huntDayId={hunt.id}
            isExpanded={isChatExpanded}
            onExpandedChange={setIsChatExpanded}
            collapsedHeight={drawerHeight}
            onCollapsedHeightChange={setDrawerHeight}
            onParticipantsPress={() => setVisibleSheet("participants")}
            onNewReportPress={() => setVisibleSheet("report")}
            onReportPress={showOnMap}
          />
        )}
      </KeyboardAvoidingView>
      <ParticipantsSheet
        hunt={hunt}
        isVisible={visibleSheet === "participants"}
        onClose={() => setVisibleSheet(null)}
        onPositionPress={showOnMap}
      />
      <ReportSheet
        hunt={hunt}
        isVisible={visibleSheet === "report"}
        onClose={() => setVisibleSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
  },
  header: {
    gap: spacing.gap,
    paddingHorizontal: OVERLAY_MARGIN,
    paddingVertical: spacing.gap,
    pointerEvents: "box-none",
  },
  // On a small phone the notices scroll, so that they cover neither the whole map nor the drawer's buttons.
  noticeScrollView: { flexGrow: 0 },
  notices: {
    gap: spacing.gap,
    paddingHorizontal: OVERLAY_MARGIN,
    paddingBottom: OVERLAY_MARGIN,
  },
  mapArea: {
    flexGrow: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    paddingHorizontal: OVERLAY_MARGIN,
    paddingTop: spacing.gap,
    paddingBottom: 20,
    pointerEvents: "box-none",
  },
});
