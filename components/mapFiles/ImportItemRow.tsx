import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/common/Badge";
import { IconTile } from "@/components/common/IconTile";
import { ListRow } from "@/components/common/ListRow";
import { FeatureIcon } from "@/components/map/FeatureIcon";
import { FeatureOutlines } from "@/components/territories/FeatureOutlines";
import { useLocale } from "@/hooks/useLocale";
import { formatHectares, joinDetails } from "@/lib/formatting";
import { getChoice, type ImportItem } from "@/lib/mapFiles/importItems";
import { colors } from "@/theme";

import { getChoiceAppearance } from "./importChoices";

const OUTLINE_SIZE = 36;

interface Props {
  item: ImportItem;
  onPress: () => void;
}

export function ImportItemRow({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { labelKey, icon, tone } = getChoiceAppearance(getChoice(item));
  const isArea = item.type !== "poi";

  function renderIcon(): ReactNode {
    if (!item.isIncluded) {
      return <IconTile icon={icon} tone={tone} weight="regular" />;
    }
    return isArea ? (
      <FeatureOutlines features={[item]} size={OUTLINE_SIZE} />
    ) : (
      <FeatureIcon feature={item} />
    );
  }

  return (
    <ListRow
      title={item.name || t("mapFiles.preview.unnamed")}
      titleColor={item.isIncluded ? "text" : "textSecondary"}
      subtitle={joinDetails(
        isArea && formatHectares(item.areaHectares, locale),
        item.isTextTruncated && t("mapFiles.preview.truncatedItem"),
      )}
      leading={renderIcon()}
      badge={<Badge label={t(labelKey)} tone={tone} />}
      trailing={<CaretDownIcon size={16} weight="bold" color={colors.text} />}
      onPress={onPress}
    />
  );
}
