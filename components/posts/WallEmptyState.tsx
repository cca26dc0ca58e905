import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import type { FeedFilter } from "@/services/database/queries/feeds";

interface Props {
  filter: FeedFilter;
  onFilterChange: (filter: FeedFilter) => void;
}

export function WallEmptyState({ filter, onFilterChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t("posts.wall.empty.title")}
      message={t("posts.wall.empty.message")}
    >
      <Button
        label={t("posts.wall.empty.findHunters")}
        onPress={() => router.push("/hunters")}
      />
      <Button
        variant="secondary"
        label={t("posts.wall.empty.findGroups")}
        onPress={() => router.navigate("/groups")}
      />
      {filter !== "all" && (
        <Button
          variant="text"
          label={t("posts.wall.empty.showAll")}
          onPress={() => onFilterChange("all")}
        />
      )}
    </EmptyState>
  );
}
