import { create } from "zustand";

interface ToastState {
  toast: { message: string } | null;
  /** A sheet is a native modal that covers the app's toast, so an open one displays the toast itself. */
  openSheetCount: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  openSheetCount: 0,
}));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Hides the current toast, and counts an open sheet until the returned function is called. */
export function registerOpenSheet(): () => void {
  useToastStore.setState(({ openSheetCount }) => ({
    toast: null,
    openSheetCount: openSheetCount + 1,
  }));
  return () =>
    useToastStore.setState(({ openSheetCount }) => ({
      openSheetCount: openSheetCount - 1,
    }));
}
