import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedbackStore } from '@/context/contexts';
import { layoutStyles } from '@/theme';
import { Dialog } from './Dialog';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Layers sheets and dialogs over `children`, and hides covered layers from screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const feedbackStore = useFeedbackStore();
  const dialog = useStore(feedbackStore, (state) => state.dialog);
  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={layoutStyles.fill}>
        <BottomSheetModalProvider>
          <ScreenLayer>{children}</ScreenLayer>
        </BottomSheetModalProvider>
      </View>
      {dialog && <Dialog content={dialog} onClose={feedbackStore.getState().closeDialog} />}
      <ToastTimer />
    </>
  );
}

// These two subscribe separately, because rendering BottomSheetModalProvider renders every sheet.

function ScreenLayer({ children }: PropsWithChildren) {
  const isCovered = useStore(useFeedbackStore(), (state) => state.openSheets.length > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={layoutStyles.fill}>
      {children}
    </View>
  );
}

function ToastTimer() {
  const feedbackStore = useFeedbackStore();
  const toast = useStore(feedbackStore, (state) => state.toast);
  const { hideToast } = feedbackStore.getState();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);
  return null;
}
