import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RoundButton } from "@/components/common/RoundButton";
import { useBottomPadding } from "@/hooks/useBottomPadding";

export const COMPOSE_BUTTON_SIZE = 60;

interface Props {
  /** Preselects this group as the audience. */
  groupId?: string;
  /** The tab bar already keeps the button clear of the home bar. */
  isAboveTabBar?: boolean;
}

/** Floats over a PostFeed. */
export function ComposeButton({
  groupId,
  isAboveTabBar = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomPadding();
  return (
    <RoundButton
      icon={PencilSimpleIcon}
      label={t("posts.form.newTitle")}
      size={COMPOSE_BUTTON_SIZE}
      isPrimary
      isFloating
      onPress={() =>
        router.push(groupId ? `/posts/new?groupId=${groupId}` : "/posts/new")
      }
      style={[styles.button, !isAboveTabBar && { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", right: 20, bottom: 16 },
});
