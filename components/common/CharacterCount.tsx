import type { ReactNode } from "react";

import { useLocale } from "@/hooks/useLocale";
import { formatNumber } from "@/lib/formatting";
import { countCodePoints } from "@/lib/text";

import { AppText } from "./AppText";

interface Props {
  text: string;
  maxLength: number;
}

export function CharacterCount({ text, maxLength }: Props): ReactNode {
  const locale = useLocale();
  const characterCount = countCodePoints(text.trim());
  return (
    <AppText
      variant="secondary"
      color={characterCount > maxLength ? "danger" : "textSecondary"}
    >
      {formatNumber(characterCount, locale)}/{formatNumber(maxLength, locale)}
    </AppText>
  );
}
