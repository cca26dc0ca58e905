import { Image } from "expo-image";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { usePhotoUri } from "@/hooks/usePhotoUri";
import { getInitials, selectOptionById } from "@/lib/text";
import { avatarColors, fonts, radii } from "@/theme";

export interface AvatarUser {
  id: string;
  displayName: string;
  photoKey?: string | null;
}

interface Props {
  user: AvatarUser;
  size?: number;
}

function AvatarPhoto({ mediaKey }: { mediaKey: string }): ReactNode {
  const uri = usePhotoUri(mediaKey);
  return (
    uri && (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        recyclingKey={mediaKey}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Decorative: the user's name is always beside it. The initials show until the photo loads. */
export function Avatar({ user, size = 40 }: Props): ReactNode {
  const { fill, content } = selectOptionById(avatarColors, user.id);
  const initials = getInitials(user.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      {initials === "" ? (
        <UserIcon size={size / 2} weight="fill" color={content} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{
            fontFamily: fonts.semiBold,
            fontSize: size * 0.37,
            color: content,
          }}
        >
          {initials}
        </Text>
      )}
      {user.photoKey && <AvatarPhoto mediaKey={user.photoKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.round,
  },
});
