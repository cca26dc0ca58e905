import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { findLinkId } from "@/lib/territories";

interface Props {
  /** It must unmount the sheet. `linkId` is null if the user cancelled. */
  onDismissed: (linkId: string | null) => void;
}

/** Opens on mount. Takes a pasted link, because some messaging apps do not make a layon:// URL tappable. */
export function LinkEntrySheet({ onDismissed }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [hasError, setHasError] = useState(false);
  const [outcome, setOutcome] = useState<"cancel" | "submit" | null>(null);
  const linkId = findLinkId(text);

  function submitLink(): void {
    if (linkId) {
      setOutcome("submit");
    } else {
      setHasError(true);
    }
  }

  return (
    <Sheet
      isVisible={outcome === null}
      onClose={() => setOutcome("cancel")}
      onDismissed={() => onDismissed(outcome === "submit" ? linkId : null)}
      title={t("territories.linkEntry.title")}
      footer={
        <Button
          label={t("territories.linkEntry.submit")}
          onPress={submitLink}
        />
      }
    >
      <AppText color="textSecondary">{t("territories.linkEntry.hint")}</AppText>
      <TextField
        label={t("territories.link.title")}
        value={text}
        onChangeText={setText}
        errorMessage={
          hasError && !linkId ? t("territories.linkEntry.invalid") : undefined
        }
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}
