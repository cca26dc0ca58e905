import { create } from "zustand";

/** The acknowledged alert that the user keeps on the screen. */
export const useAlertStore = create<{ viewedAlertId: string | null }>(() => ({
  viewedAlertId: null,
}));

export function setViewedAlertId(viewedAlertId: string | null): void {
  useAlertStore.setState({ viewedAlertId });
}
