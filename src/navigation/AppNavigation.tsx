import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useFeedbackStore } from '@/context/contexts';
import { ColorSchemeContext, PALETTES } from '@/theme';
import { RootStack } from './navigators';

const Navigation = createStaticNavigation(RootStack);

interface AppNavigationProps {
  /** A file that another app opened in this one. */
  openedFileUri: string | null;
  onOpenedFileShown: () => void;
}

export function AppNavigation({ openedFileUri, onOpenedFileShown }: AppNavigationProps) {
  const colorScheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => {
    const { accent, background, header, text, border } = PALETTES[colorScheme];
    return {
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: accent, background, card: header, text, border },
    };
  }, [colorScheme]);

  const feedbackStore = useFeedbackStore();
  const rootIndexRef = useRef(0);

  /** A toast belongs to the previous action, so opening a form or flow hides it. */
  function handleStateChange(state: NavigationState | undefined) {
    const rootIndex = state?.index ?? 0;
    if (rootIndex > rootIndexRef.current) feedbackStore.getState().hideToast();
    rootIndexRef.current = rootIndex;
  }

  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (!isReady || !openedFileUri) return;
    // Sheets and dialogs render above the navigator, so they would cover the new screen.
    feedbackStore.getState().closeOverlays();
    // A push keeps the current form or import, with its unsaved state, below the new screen.
    navigationRef.dispatch(StackActions.push('ImportFile', { openedFileUri }));
    onOpenedFileShown();
  }, [feedbackStore, isReady, navigationRef, onOpenedFileShown, openedFileUri]);

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
      onStateChange={handleStateChange}
    />
  );
}
