import type { Icon } from "phosphor-react-native";
import { GlobeSimpleIcon } from "phosphor-react-native/src/icons/GlobeSimple";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";

import type { Audience } from "@/services/database/schema/posts";

export const AUDIENCE_ICONS: Record<Audience, Icon> = {
  friends: UsersIcon,
  group: UsersThreeIcon,
  public: GlobeSimpleIcon,
};
