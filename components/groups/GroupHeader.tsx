import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenHeader } from "@/components/common/ScreenHeader";

import { GroupCover } from "./GroupCover";

// How far the cover extends below the header, behind the scrolling content.
const COVER_OVERFLOW = 96;

interface Props {
  groupId: string;
  action: ReactNode;
}

export function GroupHeader({ groupId, action }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View>
      <GroupCover
        groupId={groupId}
        style={{ ...styles.cover, top: -insets.top }}
      />
      <ScreenHeader action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", left: 0, right: 0, bottom: -COVER_OVERFLOW },
});
