import type { Icon } from "phosphor-react-native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  icon: Icon;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has left the screen, so it may open a dialog, a sheet or a system picker. */
  onPress: () => void;
}

interface Props {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: (SheetAction | false)[];
}

export function ActionSheet({
  isVisible,
  onClose,
  title,
  actions,
}: Props): ReactNode {
  const [selectedAction, setSelectedAction] = useState<SheetAction | null>(
    null,
  );

  function selectAction(action: SheetAction): void {
    setSelectedAction(action);
    onClose();
  }

  function runSelectedAction(): void {
    setSelectedAction(null);
    selectedAction?.onPress();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={runSelectedAction}
      title={title}
    >
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? "danger" : "text"}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={action.isDestructive ? "danger" : "primary"}
                />
              }
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}
