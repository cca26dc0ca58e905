import type { Icon } from "phosphor-react-native";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";

import {
  FEATURE_CATEGORY_ICONS,
  FEATURE_TYPE_ICONS,
} from "@/components/map/featureIcons";
import type { ImportChoice } from "@/lib/mapFiles/importItems";
import type { TranslationKey } from "@/locales";
import type { Tone } from "@/theme";

interface ChoiceAppearance {
  labelKey: TranslationKey;
  icon: Icon;
  tone: Tone;
}

export function getChoiceAppearance(choice: ImportChoice): ChoiceAppearance {
  switch (choice) {
    case "excluded":
      return {
        labelKey: "mapFiles.preview.excluded",
        icon: ProhibitIcon,
        tone: "neutral",
      };
    case "boundary":
    case "drive":
      return {
        labelKey: `territories.types.${choice}`,
        icon: FEATURE_TYPE_ICONS[choice],
        tone: "primary",
      };
    default:
      return {
        labelKey: `territories.categories.${choice}`,
        icon: FEATURE_CATEGORY_ICONS[choice],
        tone: "primary",
      };
  }
}
