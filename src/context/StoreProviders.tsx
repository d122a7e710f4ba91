import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { createFeedbackStore } from '@/store/feedbackStore';
import type { TroopStore } from '@/store/troopStore';
import { FeedbackStoreContext, TroopStoreContext, useServices } from './contexts';
import { ThemeProvider } from './ThemeProvider';
import { TodayProvider } from './TodayProvider';

/** The providers that exist once the database is open. */
export function StoreProviders({
  troopStore,
  children,
}: PropsWithChildren<{ troopStore: TroopStore }>) {
  const [feedbackStore] = useState(createFeedbackStore);
  const themePreference = useStore(troopStore, (state) => state.settings.themePreference);
  const { setNativeTheme } = useServices();
  useEffect(() => setNativeTheme(themePreference), [setNativeTheme, themePreference]);
  return (
    <TroopStoreContext value={troopStore}>
      <FeedbackStoreContext value={feedbackStore}>
        <ThemeProvider preference={themePreference}>
          <TodayProvider>{children}</TodayProvider>
        </ThemeProvider>
      </FeedbackStoreContext>
    </TroopStoreContext>
  );
}
