import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export interface DialogContent {
  title: string;
  message: string;
  /** Without it, the dialog has only an OK button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: ToastContent | null;
  dialog: (DialogContent & { resolve: (isConfirmed: boolean) => void }) | null;
  openSheets: readonly { onClose: () => void }[];
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
  /** Resolves to true when the user confirms. */
  showDialog: (dialog: DialogContent) => Promise<boolean>;
  closeDialog: (isConfirmed: boolean) => void;
  /** Lists a sheet as open until the returned function is called. */
  registerSheet: (onClose: () => void) => () => void;
  /** Cancels the open dialog and closes every open sheet. */
  closeOverlays: () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    toast: null,
    dialog: null,
    openSheets: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    showDialog(dialog) {
      get().dialog?.resolve(false);
      return new Promise((resolve) => set({ dialog: { ...dialog, resolve } }));
    },
    closeDialog(isConfirmed) {
      get().dialog?.resolve(isConfirmed);
      set({ dialog: null });
    },
    registerSheet(onClose) {
      const sheet = { onClose };
      set({ openSheets: [...get().openSheets, sheet] });
      return () => set({ openSheets: get().openSheets.filter((other) => other !== sheet) });
    },
    closeOverlays() {
      get().closeDialog(false);
      for (const sheet of get().openSheets) sheet.onClose();
    },
  }));
}
