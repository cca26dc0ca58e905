import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { AlertBars } from "@/components/alerts/AlertBars";
import { LiveHuntBars } from "@/components/live/LiveHuntBars";
import { TabBar } from "@/components/navigation/TabBar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <AlertBars />
          <LiveHuntBars />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
