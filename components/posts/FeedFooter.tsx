import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import type { NextPageStatus } from "@/hooks/posts/usePostFeed";

interface Props {
  status: NextPageStatus;
  onLoad: () => void;
}

export function FeedFooter({ status, onLoad }: Props): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case "none":
      return null;
    case "loading":
      return <SkeletonCard rowCount={1} />;
    case "available":
      return (
        <Button
          variant="text"
          label={t("posts.nextPage.load")}
          onPress={onLoad}
        />
      );
    case "offline":
    case "error":
      return (
        <Card>
          <AppText color="textSecondary" isCentered>
            {t(`posts.nextPage.${status}`)}
          </AppText>
          <Button
            variant="secondary"
            size="small"
            label={t("common.actions.retry")}
            onPress={onLoad}
          />
        </Card>
      );
  }
}
