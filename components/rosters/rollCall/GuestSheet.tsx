import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { FormTextField } from "@/components/common/FormTextField";
import { Sheet } from "@/components/common/Sheet";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useSession } from "@/hooks/useSession";
import {
  guestFormSchema,
  type GuestFormValues,
  MAX_GUEST_NAME_LENGTH,
} from "@/lib/validation/rosters";
import { addGuest } from "@/services/operations/rosters";

import { RoleField } from "./RoleField";

interface Props {
  huntDayId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function GuestSheet({
  huntDayId,
  isVisible,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { form, submitForm } = useDraftForm<GuestFormValues>({
    draftKey: `guest:${huntDayId}`,
    schema: guestFormSchema,
    defaultValues: { name: "", role: "shooter" },
    shouldResetAfterSubmit: true,
    onSubmit({ name, role }) {
      addGuest(session, huntDayId, name, role);
      onClose();
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("rosters.guest.title")}
      footer={<Button label={t("rosters.guest.submit")} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("rosters.guest.name")}
        maxLength={MAX_GUEST_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <RoleField value={field.value} onChange={field.onChange} />
        )}
      />
      <AppText variant="secondary" color="textSecondary">
        {t("rosters.guest.explanation")}
      </AppText>
    </Sheet>
  );
}
