import type { ReactNode } from "react";

import { AppText } from "@/components/common/AppText";

export function FooterHint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary" isCentered>
      {text}
    </AppText>
  );
}
