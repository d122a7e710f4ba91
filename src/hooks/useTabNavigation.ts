import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabNavigation } from '@/navigation/routes';

/** Navigation for a screen inside a tab. A full-screen flow calls `useNavigation` instead. */
export function useTabNavigation(): TabNavigation {
  return useNavigation<TabNavigation>();
}

/** Returns a stable function that opens Scout Detail in the current tab. */
export function useNavigateToScout(): (scoutId: string) => void {
  const navigation = useTabNavigation();
  return useCallback((scoutId) => navigation.navigate('ScoutDetail', { scoutId }), [navigation]);
}
