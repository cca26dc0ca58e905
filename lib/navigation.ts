import { router } from "expo-router";

/** A screen opened by a deep link may have no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
