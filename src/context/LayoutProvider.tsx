import { createContext, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

/** The window width divided by the text scale: large text has the effect of a narrow screen. */
export const ScaledWidthContext = createContext(Infinity);

/** Subscribes to the window's dimensions once, instead of in every row of a list. */
export function LayoutProvider({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  return <ScaledWidthContext value={width / fontScale}>{children}</ScaledWidthContext>;
}
