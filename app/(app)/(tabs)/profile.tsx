import type { ReactNode } from "react";

import { SignOutRow } from "@/components/accounts/SignOutRow";
import { CardStack } from "@/components/common/CardStack";
import { RowGroup } from "@/components/common/RowGroup";
import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";
import { useProfile } from "@/hooks/useProfile";

export default function ProfileScreen(): ReactNode {
  const profile = useProfile();
  return (
    <Screen hasHero>
      <TabHeader title={profile.displayName} />
      <CardStack>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </CardStack>
    </Screen>
  );
}
