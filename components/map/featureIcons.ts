import type { Icon } from "phosphor-react-native";
import { FlagPennantIcon } from "phosphor-react-native/src/icons/FlagPennant";
import { GrainsIcon } from "phosphor-react-native/src/icons/Grains";
import { LighthouseIcon } from "phosphor-react-native/src/icons/Lighthouse";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MapPinPlusIcon } from "phosphor-react-native/src/icons/MapPinPlus";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { PolygonIcon } from "phosphor-react-native/src/icons/Polygon";
import { TreeEvergreenIcon } from "phosphor-react-native/src/icons/TreeEvergreen";

import type {
  FeatureCategory,
  FeatureType,
} from "@/services/database/schema/territories";

export const FEATURE_TYPE_ICONS: Record<FeatureType, Icon> = {
  boundary: PolygonIcon,
  drive: PathIcon,
  poi: MapPinPlusIcon,
};

export const FEATURE_CATEGORY_ICONS: Record<FeatureCategory, Icon> = {
  stand: FlagPennantIcon,
  feeder: GrainsIcon,
  hide: LighthouseIcon,
  animal: PawPrintIcon,
  habitat: TreeEvergreenIcon,
  other: MapPinIcon,
};
