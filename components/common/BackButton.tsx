import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/lib/navigation";

import { RoundButton } from "./RoundButton";

interface Props {
  kind?: "back" | "close";
  isFloating?: boolean;
  onPress?: () => void;
}

export function BackButton({
  kind = "back",
  isFloating,
  onPress = navigateBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon={kind === "back" ? CaretLeftIcon : XIcon}
      label={t(`common.actions.${kind}`)}
      isFloating={isFloating}
      onPress={onPress}
    />
  );
}
