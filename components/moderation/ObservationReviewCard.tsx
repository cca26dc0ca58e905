import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Notice } from "@/components/common/Notice";
import { ObservationCard } from "@/components/observations/ObservationCard";
import { AuthorLink } from "@/components/posts/AuthorLink";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useSession } from "@/hooks/useSession";
import { patchObservationStatus } from "@/services/api/moderation";
import type { ApiSchemas } from "@/services/api/types";

interface Props {
  observation: ApiSchemas["ObservationWithUser"];
  onReviewed: () => void;
}

export function ObservationReviewCard({
  observation,
  onReviewed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const review = useAsyncAction(async (status: "received" | "closed") => {
    await patchObservationStatus(api, observation.id, { status });
    onReviewed();
  });
  const isClosed = observation.status === "closed";

  return (
    <ObservationCard observation={observation}>
      <AuthorLink author={observation.user} />
      {review.errorMessage && (
        <Notice tone="danger" message={review.errorMessage} />
      )}
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          label={t(
            isClosed
              ? "moderation.observations.reopen"
              : "moderation.observations.close",
          )}
          isDisabled={review.isRunning}
          onPress={() => review.runAction(isClosed ? "received" : "closed")}
        />
        {observation.status === "submitted" && (
          <Button
            size="small"
            label={t("moderation.observations.receive")}
            isDisabled={review.isRunning}
            onPress={() => review.runAction("received")}
          />
        )}
      </ButtonRow>
    </ObservationCard>
  );
}
