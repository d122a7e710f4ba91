import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

/** Mounts one more tab each time the app is idle after launch, so that a tap only has to show it. */
export function usePreloadTabs(navigation: BottomTabBarProps['navigation']) {
  useEffect(() => {
    let callbackId = requestIdleCallback(() => preloadTab(1));

    function preloadTab(tabIndex: number) {
      const { routeNames, index: focusedIndex } = navigation.getState();
      const tabName = routeNames[tabIndex];
      if (!tabName) return;
      if (tabIndex !== focusedIndex) navigation.preload(tabName);
      callbackId = requestIdleCallback(() => preloadTab(tabIndex + 1));
    }

    return () => cancelIdleCallback(callbackId);
  }, [navigation]);
}
