import { randomUUID } from "expo-crypto";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import type { ReactNode } from "react";

import { Avatar } from "@/components/common/Avatar";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { RowGroup } from "@/components/common/RowGroup";
import { Sheet } from "@/components/common/Sheet";

import { type TestAccount, useAccountChoiceStore } from "./testLogin";

function createEmptyAccount(): TestAccount {
  const subject = randomUUID();
  return { subject, email: `${subject}@example.org`, name: "" };
}

export function AccountChooser(): ReactNode {
  const { accounts, resolveChoice } = useAccountChoiceStore();

  return (
    <Sheet
      isVisible={resolveChoice !== null}
      onClose={() => resolveChoice?.(null)}
      title="Choisir un compte de test"
    >
      <RowGroup isOutlined>
        {accounts.map((account) => (
          <ListRow
            key={account.subject}
            title={account.name}
            subtitle={account.description}
            leading={
              <Avatar
                user={{ id: account.subject, displayName: account.name }}
              />
            }
            onPress={() => resolveChoice?.(account)}
          />
        ))}
        <ListRow
          title="Nouveau compte"
          subtitle="Vide, comme à la première installation"
          leading={<IconTile icon={UserPlusIcon} size={40} />}
          onPress={() => resolveChoice?.(createEmptyAccount())}
        />
      </RowGroup>
    </Sheet>
  );
}
