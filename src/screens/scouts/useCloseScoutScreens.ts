import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/** The states of the mounted navigators that are direct children of `state`. */
function listChildStates(state: NavigationState): NavigationState[] {
  return state.routes.flatMap((route) => (route.state?.stale === false ? [route.state] : []));
}

/**
 * Returns a function that removes the screens of one scout from every tab's stack, which leaves
 * each tab on the list that the scout was opened from.
 */
export function useCloseScoutScreens(): (scoutId: string) => void {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    (scoutId) => {
      const rootState = container?.getRootState();
      if (!container || !rootState) return;
      const tabStacks = listChildStates(rootState).flatMap(listChildStates);
      for (const stack of tabStacks) {
        const routes = stack.routes.filter(
          ({ params }) => !(params && 'scoutId' in params && params.scoutId === scoutId),
        );
        if (routes.length === stack.routes.length) continue;
        container.dispatch({
          ...CommonActions.reset({ ...stack, routes, index: routes.length - 1 }),
          target: stack.key,
        });
      }
    },
    [container],
  );
}
