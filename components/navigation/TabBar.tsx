import type { BottomTabBarProps } from "expo-router/js-tabs";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { NewspaperIcon } from "phosphor-react-native/src/icons/Newspaper";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { colors, fonts } from "@/theme";

const TABS = [
  { routeName: "index", labelKey: "common.tabs.wall", icon: NewspaperIcon },
  { routeName: "map", labelKey: "common.tabs.map", icon: MapTrifoldIcon },
  {
    routeName: "agenda",
    labelKey: "common.tabs.agenda",
    icon: CalendarDotsIcon,
  },
  { routeName: "groups", labelKey: "common.tabs.groups", icon: UsersThreeIcon },
  { routeName: "profile", labelKey: "common.tabs.profile", icon: UserIcon },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    if (routeName === activeRoute.name) {
      // useScrollToTop listens for this event.
      navigation.emit({
        type: "tabPress",
        target: activeRoute.key,
        canPreventDefault: true,
      });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon: TabIcon }) => {
        const isActive = routeName === activeRoute.name;
        const color = isActive ? "primary" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            isRepeatable
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <TabIcon
              size={26}
              weight={isActive ? "fill" : "regular"}
              color={colors[color]}
            />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={isActive && styles.activeLabel}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 1,
    paddingTop: 9,
    paddingBottom: 4,
  },
  activeLabel: { fontFamily: fonts.semiBold },
});
