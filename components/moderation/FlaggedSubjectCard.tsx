import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { Notice } from "@/components/common/Notice";
import { Photo } from "@/components/common/Photo";
import { AuthorLink } from "@/components/posts/AuthorLink";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { useSession } from "@/hooks/useSession";
import { joinDetails } from "@/lib/formatting";
import { postFlagReview } from "@/services/api/moderation";
import type { ApiSchemas } from "@/services/api/types";
import { colors, radii, spacing } from "@/theme";

interface Props {
  subject: ApiSchemas["FlaggedSubject"];
  onReviewed: () => void;
}

export function FlaggedSubjectCard({ subject, onReviewed }: Props): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const age = useRelativeTime(subject.firstFlaggedAt);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { subjectType, subjectId, author, text, isHidden } = subject;
  const mediaKeys =
    subjectType === "user" && author.photoKey
      ? [author.photoKey]
      : subject.mediaKeys;
  const review = useAsyncAction(async (isUpheld: boolean) => {
    await postFlagReview(api, { subjectType, subjectId, isUpheld });
    onReviewed();
  });

  return (
    <Card style={styles.card}>
      <AuthorLink
        author={author}
        details={joinDetails(t(`moderation.subjects.${subjectType}.name`), age)}
      />
      {text !== "" && <AppText selectable>{text}</AppText>}
      {mediaKeys.map((mediaKey, index) => (
        <Photo
          key={mediaKey}
          mediaKey={mediaKey}
          label={t("posts.photos.position", {
            position: index + 1,
            total: mediaKeys.length,
          })}
          contentFit="contain"
          style={styles.photo}
        />
      ))}
      <View style={styles.flags}>
        <View style={styles.badges}>
          <Badge
            tone="danger"
            icon={FlagIcon}
            label={t("moderation.flags.count", { count: subject.flagCount })}
          />
          {isHidden && (
            <Badge
              tone="accent"
              icon={EyeSlashIcon}
              label={t("moderation.flags.hidden")}
            />
          )}
        </View>
        <AppText variant="secondaryStrong">
          {joinDetails(
            ...subject.reasons.map((reason) =>
              t(`moderation.reasons.${reason}`),
            ),
          )}
        </AppText>
        {subject.notes.map((note, index) => (
          <AppText key={index} variant="secondary" color="textSecondary">
            {t("moderation.flags.note", { note })}
          </AppText>
        ))}
      </View>
      {review.errorMessage && (
        <Notice tone="danger" message={review.errorMessage} />
      )}
      <ButtonRow>
        <Button
          size="small"
          variant="destructive"
          label={t(`moderation.subjects.${subjectType}.uphold`)}
          isDisabled={review.isRunning}
          onPress={() => setIsDialogVisible(true)}
        />
        <Button
          size="small"
          label={t(
            isHidden ? "moderation.flags.restore" : "moderation.flags.dismiss",
          )}
          isDisabled={review.isRunning}
          onPress={() => review.runAction(false)}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => review.runAction(true)}
        icon={FlagIcon}
        title={t(`moderation.subjects.${subjectType}.upholdTitle`)}
        message={t(`moderation.subjects.${subjectType}.upholdMessage`)}
        confirmLabel={t(`moderation.subjects.${subjectType}.uphold`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.tile },
  flags: {
    gap: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
