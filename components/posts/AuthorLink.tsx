import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Avatar, type AvatarUser } from "@/components/common/Avatar";
import { Touchable } from "@/components/common/Touchable";

interface Props {
  author: AvatarUser;
  details?: string;
}

/** A hunter's picture and name, which open their page. */
export function AuthorLink({ author, details }: Props): ReactNode {
  return (
    <Touchable
      role="link"
      hitSlop={4}
      onPress={() => router.navigate(`/hunters/${author.id}`)}
      style={styles.link}
    >
      <Avatar user={author} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {author.displayName}
        </AppText>
        {details !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {details}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flexShrink: 1 },
});
