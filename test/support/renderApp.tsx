import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { Modal } from "react-native";

import { ServicesContext } from "@/hooks/useServices";
import { useSettingsStore } from "@/stores/settingsStore";

import { advanceTime, type Phone } from "./phone";

// Longer than a sheet's animation, a search's debounce and the double tap interval.
const INTERACTION_DURATION_MS = 500;

// expo-router's testing library installs reanimated's own mock, which lacks this hook.
jest.requireMock("react-native-reanimated").useReducedMotion = () => false;

beforeEach(async () => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await AsyncStorage.clear();
});

export function advanceAppTime(durationMs = INTERACTION_DURATION_MS) {
  return act(() => advanceTime(durationMs));
}

/** Mounts the real route tree on `phone`'s services. */
export async function renderApp(phone: Phone, initialUrl = "/") {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={phone.services}>{children}</ServicesContext>
    ),
  });
  await advanceAppTime();
  await advanceAppTime();
}

export async function pressElement(element) {
  const visibleModals = screen
    .UNSAFE_queryAllByType(Modal)
    .filter((modal) => modal.props.visible);
  fireEvent.press(element);
  await advanceAppTime();
  // iOS reports each modal's dismissal; React Native's mock does not.
  for (const modal of screen.UNSAFE_queryAllByType(Modal)) {
    if (visibleModals.includes(modal) && !modal.props.visible) {
      await act(async () => modal.props.onDismiss?.());
    }
  }
  await advanceAppTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole("button", { name }));
}
