import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/context/contexts';

/** Routes Android's back button to `onPress` while mounted. The last component mounted wins. */
export function useBackButton(onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => interceptBackButton(() => handlePress()), [interceptBackButton]);
}
