import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { ScreenHeader } from "@/components/common/ScreenHeader";
import { UnavailableState } from "@/components/common/UnavailableState";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader hasOfflineBanner={false} />
      <UnavailableState />
    </Screen>
  );
}
