import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "@/theme";

import { Avatar, type AvatarUser } from "./Avatar";

const OVERLAP = 6;

interface Props {
  users: AvatarUser[];
  maxCount?: number;
}

export function AvatarStack({ users, maxCount = 4 }: Props): ReactNode {
  return (
    <View style={styles.stack}>
      {users.slice(0, maxCount).map((user) => (
        <View key={user.id} style={styles.outline}>
          <Avatar user={user} size={28} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", paddingRight: OVERLAP },
  outline: {
    marginRight: -OVERLAP,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
