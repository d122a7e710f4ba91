// The real sheet needs layout events to open and close, so only the Playwright flows exercise it.
// Like the real one, this mock renders its content in a portal outside the navigator.
import { Portal, PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetView = View;

export function BottomSheetModal({ children }: PropsWithChildren) {
  return <Portal>{children}</Portal>;
}
