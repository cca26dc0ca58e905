import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { Touchable } from "@/components/common/Touchable";
import type { Post } from "@/services/database/schema/posts";

import { AUDIENCE_ICONS } from "./audienceIcons";

export function AudienceBadge({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { audience, groupId, groupName } = post;
  const icon = AUDIENCE_ICONS[audience];

  return groupName === null ? (
    <Badge
      tone="neutral"
      icon={icon}
      label={t(`posts.audiences.${audience}`)}
    />
  ) : (
    <Touchable
      role="link"
      hitSlop={11}
      onPress={() => router.push(`/groups/${groupId}`)}
    >
      <Badge icon={icon} label={groupName} />
    </Touchable>
  );
}
