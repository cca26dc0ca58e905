import { Linking, Platform } from "react-native";

import type { Dialer } from "@/services/device/interfaces/dialer";

const BODY_SEPARATOR = Platform.OS === "ios" ? "&" : "?";

export function createDialer(): Dialer {
  return {
    startCall: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
    composeTextMessage: (phoneNumber, body) =>
      Linking.openURL(
        `sms:${phoneNumber}${BODY_SEPARATOR}body=${encodeURIComponent(body)}`,
      ),
  };
}
