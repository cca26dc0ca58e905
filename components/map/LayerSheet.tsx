import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/common/Sheet";

import { LayerPicker } from "./LayerPicker";

interface Props {
  isVisible: boolean;
  onClose: () => void;
  territoryId: string | null;
}

export function LayerSheet({ isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t("maps.baseLayer")}>
      <LayerPicker />
    </Sheet>
  );
}
