import { router } from "expo-router";
import type { Icon } from "phosphor-react-native";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { XIcon } from "phosphor-react-native/src/icons/X";

import type { NotificationKind } from "@/services/database/schema/notifications";
import type { Tone } from "@/theme";

interface KindPresentation {
  icon: Icon;
  tone?: Tone;
  openSubject: (subjectId: string) => void;
}

function openHuntDay(huntDayId: string): void {
  router.push(`/hunt-days/${huntDayId}`);
}

function openHunter(userId: string): void {
  router.push(`/hunters/${userId}`);
}

function openGroup(groupId: string): void {
  router.push(`/groups/${groupId}`);
}

function openPost(postId: string): void {
  router.push(`/posts/${postId}`);
}

function openTerritory(territoryId: string): void {
  // The map is a tab, below the inbox in the stack.
  router.dismissTo({ pathname: "/map", params: { territoryId } });
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindPresentation> = {
  hunt_invitation: { icon: CalendarDotsIcon, openSubject: openHuntDay },
  hunt_invitation_accepted: { icon: CheckIcon, openSubject: openHuntDay },
  hunt_invitation_declined: {
    icon: XIcon,
    tone: "neutral",
    openSubject: openHuntDay,
  },
  hunt_invitation_removed: {
    icon: XIcon,
    tone: "danger",
    openSubject: openHuntDay,
  },
  hunt_changed: {
    icon: PencilSimpleIcon,
    tone: "accent",
    openSubject: openHuntDay,
  },
  hunt_cancelled: { icon: XIcon, tone: "danger", openSubject: openHuntDay },
  hunt_started: {
    icon: BroadcastIcon,
    tone: "accent",
    openSubject: openHuntDay,
  },
  hunt_request: { icon: UserPlusIcon, openSubject: openHuntDay },
  hunt_request_accepted: { icon: CheckIcon, openSubject: openHuntDay },
  hunt_request_declined: {
    icon: XIcon,
    tone: "neutral",
    openSubject: openHuntDay,
  },
  hunt_stand_assigned: { icon: MapPinIcon, openSubject: openHuntDay },
  friend_request: { icon: UserPlusIcon, openSubject: openHunter },
  friend_request_accepted: { icon: CheckIcon, openSubject: openHunter },
  group_request: { icon: UsersThreeIcon, openSubject: openGroup },
  group_request_accepted: { icon: CheckIcon, openSubject: openGroup },
  territory_shared: { icon: MapTrifoldIcon, openSubject: openTerritory },
  territory_transferred: { icon: MapTrifoldIcon, openSubject: openTerritory },
  post_commented: { icon: ChatCircleIcon, openSubject: openPost },
};
