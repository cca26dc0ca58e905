import { type ErrorBoundaryProps, Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Toast } from "@/components/common/Toast";
import { RecoveryScreen } from "@/components/navigation/RecoveryScreen";
import { useAppStartup } from "@/hooks/useAppStartup";
import { useIsProfileComplete } from "@/hooks/useIsProfileComplete";
import { useServices } from "@/hooks/useServices";

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices().adapters;
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return <RecoveryScreen onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { authentication } = useServices();
  const { status, session } = useStore(authentication.store);
  const isProfileComplete = useIsProfileComplete(session);
  const isStarted = useAppStartup();

  if (!isStarted) {
    return null;
  }
  if (status === "restoreFailed") {
    return <RecoveryScreen onRetry={authentication.restoreSession} />;
  }
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <KeyboardProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isProfileComplete}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={session !== null && !isProfileComplete}>
            <Stack.Screen name="profile-setup" />
          </Stack.Protected>
          <Stack.Protected guard={session === null}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
        <Toast />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
