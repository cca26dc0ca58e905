import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RoundButton } from "@/components/common/RoundButton";
import { RowGroup } from "@/components/common/RowGroup";
import { useBottomPadding } from "@/hooks/useBottomPadding";
import type { FeedScope } from "@/services/database/queries/feeds";

export const COMPOSE_BUTTON_SIZE = 60;

interface Props {
  /** A group's feed preselects the group as the audience. */
  scope: FeedScope;
}

function openPostForm(scope: FeedScope): void {
  router.push(
    "groupId" in scope ? `/posts/new?groupId=${scope.groupId}` : "/posts/new",
  );
}

/** Floats over a feed's posts. */
export function ComposeButton({ scope }: Props): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomPadding();
  const isAboveTabBar = "filter" in scope;
  return (
    <RoundButton
      icon={PencilSimpleIcon}
      label={t("posts.form.newTitle")}
      size={COMPOSE_BUTTON_SIZE}
      isPrimary
      isFloating
      onPress={() => openPostForm(scope)}
      style={[styles.button, !isAboveTabBar && { bottom }]}
    />
  );
}

/** Replaces ComposeButton in a feed without posts, where it would cover the empty state's buttons. */
export function ComposeRow({ scope }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t("posts.form.newTitle")}
        leading={<IconTile icon={PencilSimpleIcon} />}
        onPress={() => openPostForm(scope)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: 20, bottom: 16 },
});
