import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { OptionGrid } from "@/components/common/OptionGrid";
import { OptionTile } from "@/components/common/OptionTile";
import { Sheet } from "@/components/common/Sheet";
import {
  getChoice,
  getTypeChoices,
  type ImportChoice,
  type ImportItem,
} from "@/lib/mapFiles/importItems";

import { getChoiceAppearance } from "./importChoices";

const MAX_COLUMN_COUNT = 3;

interface Props {
  isVisible: boolean;
  onClose: () => void;
  /** Either all areas or all points. */
  items: ImportItem[];
  onSelect: (choice: ImportChoice) => void;
}

export function ImportChoiceSheet({
  isVisible,
  onClose,
  items,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const count = items.length;
  const choices = count > 0 ? getTypeChoices(items[0]) : [];
  const title =
    count === 1
      ? items[0].name || t("mapFiles.preview.unnamed")
      : t("mapFiles.preview.itemCount", { count });

  function selectChoice(choice: ImportChoice): void {
    onSelect(choice);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      footer={
        items.some((item) => item.isIncluded) && (
          <Button
            label={t("mapFiles.preview.exclude")}
            icon={ProhibitIcon}
            variant="secondary"
            onPress={() => selectChoice("excluded")}
          />
        )
      }
    >
      <AppText color="textSecondary" isCentered>
        {t("mapFiles.preview.choiceHint", { count })}
      </AppText>
      <OptionGrid columnCount={Math.min(choices.length, MAX_COLUMN_COUNT)}>
        {choices.map((choice) => {
          const { labelKey, icon } = getChoiceAppearance(choice);
          return (
            <OptionTile
              key={choice}
              label={t(labelKey)}
              icon={icon}
              isSelected={items.every((item) => getChoice(item) === choice)}
              onPress={() => selectChoice(choice)}
            />
          );
        })}
      </OptionGrid>
    </Sheet>
  );
}
