import type { Icon } from "phosphor-react-native";
import { DotsThreeCircleIcon } from "phosphor-react-native/src/icons/DotsThreeCircle";
import { FirstAidIcon } from "phosphor-react-native/src/icons/FirstAid";
import { PlantIcon } from "phosphor-react-native/src/icons/Plant";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";

import type { ApiSchemas } from "@/services/api/types";

export const CATEGORY_ICONS: Record<
  ApiSchemas["Observation"]["category"],
  Icon
> = {
  wildlife_damage: PlantIcon,
  disease_or_death: FirstAidIcon,
  incident: WarningIcon,
  other: DotsThreeCircleIcon,
};
