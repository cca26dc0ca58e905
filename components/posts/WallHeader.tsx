import { router } from "expo-router";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { RoundButton } from "@/components/common/RoundButton";
import { TabHeader } from "@/components/common/TabHeader";
import { NextHuntCard } from "@/components/hunts/NextHuntCard";
import { NotificationButton } from "@/components/notifications/NotificationButton";
import { useProfile } from "@/hooks/useProfile";
import { getFirstName } from "@/lib/text";
import {
  FEED_FILTERS,
  type FeedFilter,
} from "@/services/database/queries/feeds";
import { spacing } from "@/theme";

interface Props {
  filter: FeedFilter;
  onFilterChange: (filter: FeedFilter) => void;
}

export function WallHeader({ filter, onFilterChange }: Props): ReactNode {
  const { t } = useTranslation();
  const firstName = getFirstName(useProfile().displayName);

  return (
    <>
      <TabHeader title={t("posts.wall.greeting", { firstName })}>
        <RoundButton
          icon={MagnifyingGlassIcon}
          label={t("posts.wall.searchHunters")}
          onPress={() => router.push("/hunters")}
        />
        <NotificationButton />
      </TabHeader>
      <View style={styles.content}>
        <NextHuntCard />
        <ChipRow>
          {FEED_FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`posts.wall.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => onFilterChange(option)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.gap,
  },
});
