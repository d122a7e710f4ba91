import { NavigationContext, type EventConsumer } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useTroopStore } from '@/context/contexts';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import type { Settings } from '@/domain/records/types';
import { getActiveRoster, type Roster } from '@/domain/scouts/roster';
import type { TabBarEventMap } from '@/navigation/routes';
import type { TroopState } from '@/store/troopStore';

/**
 * Subscribes to the troop store; `selector` must return a stable reference. A screen without focus
 * ignores writes until it is focused or its tab is touched, so a write never recomputes
 * troop-wide views in the background.
 */
function useTroopState<Value>(selector: (state: TroopState) => Value): Value {
  const store = useTroopStore();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const tab = navigation?.getParent<EventConsumer<TabBarEventMap> | undefined>();
      const unsubscribeFromTab = tab?.addListener('tabPressIn', onChange);
      return () => {
        unsubscribeFromTab?.();
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useTroop(): Troop {
  return useTroopState((state) => state.troop);
}

export function useActiveRoster(): Roster {
  return getActiveRoster(useTroop());
}

export function useActiveScoutCount(): number {
  return useTroopState((state) => getActiveRoster(state.troop).length);
}

export function useSettings(): Settings {
  return useTroopState((state) => state.settings);
}

export function useHistory(): TroopState['history'] {
  return useTroopState((state) => state.history);
}

export function useActivityById(): Troop['activityById'] {
  return useTroopState((state) => state.troop.activityById);
}

/** Returns undefined when `scoutId` is absent, unknown or deleted. */
export function useScoutRecords(scoutId: string | undefined): ScoutRecords | undefined {
  const records = useTroopState((state) =>
    scoutId ? state.troop.recordsByScoutId.get(scoutId) : undefined,
  );
  return records?.scout.deleted ? undefined : records;
}
