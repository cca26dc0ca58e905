import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Field } from "@/components/common/Field";
import { Notice } from "@/components/common/Notice";
import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import { GroupPickerSheet } from "@/components/groups/GroupPickerSheet";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { AUDIENCES } from "@/lib/validation/posts";
import { translateErrorCode } from "@/locales";
import { getActiveGroups } from "@/services/database/queries/groups";
import type { Audience } from "@/services/database/schema/posts";

import { AUDIENCE_ICONS } from "./audienceIcons";

interface Props {
  audience: Audience;
  groupId: string | null;
  isLocked: boolean;
  onChange: (audience: Audience, groupId: string | null) => void;
}

export function AudienceField({
  audience,
  groupId,
  isLocked,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const groupName = useDatabaseQuery(getActiveGroups).find(
    (group) => group.id === groupId,
  )?.name;
  const hasLeftGroup = audience === "group" && groupName === undefined;

  return (
    <>
      <Field
        label={t("posts.form.audience")}
        errorMessage={
          hasLeftGroup ? translateErrorCode("not_group_member") : undefined
        }
      >
        {isLocked ? (
          <Notice
            tone="neutral"
            icon={LockSimpleIcon}
            message={t("posts.errors.audience_locked")}
          />
        ) : (
          <OptionGrid columnCount={AUDIENCES.length}>
            {AUDIENCES.map((option) => (
              <OptionTile
                key={option}
                icon={AUDIENCE_ICONS[option]}
                label={t(`posts.audiences.${option}`)}
                isSelected={option === audience}
                onPress={() =>
                  option === "group"
                    ? setIsPickerVisible(true)
                    : onChange(option, null)
                }
              />
            ))}
          </OptionGrid>
        )}
        {!hasLeftGroup && (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.description}
          >
            {t(`posts.form.audienceDescriptions.${audience}`, { groupName })}
          </AppText>
        )}
      </Field>
      <GroupPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedGroupId={groupId}
        onSelect={(group) => onChange("group", group.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: 4 },
});
