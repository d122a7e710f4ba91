import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import { CANCEL_PRELOAD } from '@/hooks/useLinks';

type StackState = StackNavigationState<ParamListBase>;

export function getPreloadStatus({ preloadedRoutes }: StackState, routeKey: string) {
  const route = preloadedRoutes.find(({ key }) => key === routeKey);
  if (!route) return 'opened';
  return 'isCanceled' in route ? 'canceled' : 'preloaded';
}

/**
 * The route stays in the stack, because a canceled touch can be the start of iOS's swipe back, and
 * removing a screen then would schedule a native update for the end of that gesture.
 */
function cancelPreload(state: StackState, routeName: string): StackState | null {
  if (!state.routeNames.includes(routeName)) return null;
  const preloadedRoutes = state.preloadedRoutes.map((route) =>
    route.name === routeName ? { ...route, isCanceled: true } : route,
  );
  return { ...state, preloadedRoutes };
}

/** Adds `CANCEL_PRELOAD` to a stack's router, and limits the stack to one preloaded route. */
export function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name = '', pop = false }: { name?: string; pop?: boolean } = action.payload ?? {};
      if (action.type === CANCEL_PRELOAD) return cancelPreload(state, name);
      // Opening the second of two preloaded routes reorders native screens, which breaks them.
      // With `pop`, the router matches a preloaded route and then does not open it.
      const dropsPreloadedRoute = action.type === 'PRELOAD' || pop;
      const baseState = dropsPreloadedRoute ? { ...state, preloadedRoutes: [] } : state;
      return router.getStateForAction(baseState, action, options);
    },
  };
}
