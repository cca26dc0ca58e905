import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { FormTextField } from "@/components/common/FormTextField";
import { Sheet } from "@/components/common/Sheet";
import { OfflineNotice } from "@/components/sync/OfflineNotice";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import { MAX_NAME_LENGTH } from "@/lib/territories";
import {
  territoryFormSchema,
  type TerritoryFormValues,
} from "@/lib/validation/territories";
import type { Territory } from "@/services/database/schema/territories";
import {
  createTerritory,
  renameTerritory,
} from "@/services/operations/territories";

interface Props {
  /** The territory to rename. Without it, the sheet creates one. */
  territory?: Territory;
  /** It must unmount the sheet. */
  onDismissed: (createdTerritoryId: string | null) => void;
}

/** Opens on mount. */
export function TerritoryNameSheet({
  territory,
  onDismissed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isVisible, setIsVisible] = useState(true);
  const [createdId, setCreatedId] = useState<string | null>(null);
  const { form, submitForm } = useDraftForm<TerritoryFormValues>({
    draftKey: `territoryName:${territory?.id ?? "new"}`,
    schema: territoryFormSchema,
    defaultValues: { name: territory?.name ?? "" },
    onSubmit({ name }) {
      if (territory) {
        renameTerritory(session, territory.id, name);
      } else {
        setCreatedId(createTerritory(session, name));
      }
      setIsVisible(false);
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onDismissed={() => onDismissed(createdId)}
      title={t(
        territory ? "territories.actions.rename" : "territories.actions.create",
      )}
      footer={
        <Button
          label={t(
            territory ? "common.actions.save" : "territories.form.create",
          )}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("territories.form.name")}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <OfflineNotice />
    </Sheet>
  );
}
