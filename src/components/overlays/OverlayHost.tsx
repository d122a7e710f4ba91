import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedbackStore } from '@/context/contexts';
import { layoutStyles } from '@/theme';
import { Dialog } from './Dialog';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Layers sheets and dialogs over `children`, hides covered layers from screen readers, and times toasts. */
export function OverlayHost({ children }: PropsWithChildren) {
  const { toast, hideToast, dialog, closeDialog, openSheetCount } = useStore(useFeedbackStore());

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={layoutStyles.fill}>
        <BottomSheetModalProvider>
          <View aria-hidden={openSheetCount > 0} collapsable={false} style={layoutStyles.fill}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
      {dialog && <Dialog content={dialog} onClose={closeDialog} />}
    </>
  );
}
