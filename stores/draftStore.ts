import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Unsaved form values by user id, then by draft key. */
type Drafts = Partial<Record<string, Record<string, unknown>>>;

export const useDraftStore = create<Drafts>()(
  persist(() => ({}), {
    name: "layon.drafts",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getDraft<Values>(
  userId: string,
  draftKey: string,
): Values | undefined {
  return useDraftStore.getState()[userId]?.[draftKey] as Values | undefined;
}

export function saveDraft(
  userId: string,
  draftKey: string,
  values: unknown,
): void {
  useDraftStore.setState((drafts) => ({
    [userId]: { ...drafts[userId], [draftKey]: values },
  }));
}

export function deleteDraft(userId: string, draftKey: string): void {
  saveDraft(userId, draftKey, undefined);
}

export function deleteUserDrafts(userId: string): void {
  useDraftStore.setState({ [userId]: undefined });
}
