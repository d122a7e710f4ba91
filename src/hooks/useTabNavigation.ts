import { useNavigation } from '@react-navigation/native';
import type { TabNavigation } from '@/navigation/routes';

/** Navigation for a screen inside a tab. A full-screen flow calls `useNavigation` instead. */
export function useTabNavigation(): TabNavigation {
  return useNavigation<TabNavigation>();
}
