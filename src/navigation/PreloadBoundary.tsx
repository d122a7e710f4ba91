import {
  CommonActions,
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import {
  Activity,
  useContext,
  useEffect,
  useInsertionEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/** A touch that has not opened its screen by then is a scroll or a long press. */
const PRELOAD_TIMEOUT_MS = 500;

type StackNavigation = NavigationProp<
  ParamListBase,
  string,
  undefined,
  StackNavigationState<ParamListBase>
>;

/**
 * Wraps every screen. While a link preloads the screen, it renders at the lowest priority, hidden
 * and without effects. Opening it then shows that tree without rendering it again.
 */
export function PreloadBoundary({ children }: PropsWithChildren) {
  const navigation = useNavigation<StackNavigation>();
  // Opening a preloaded route replaces its route and navigation objects, which most components read.
  const [route] = useState(useRoute());
  const stableNavigation = useStableNavigation(navigation);
  const isPreloaded = navigation.getState().preloadedRoutes.some(({ key }) => key === route.key);

  // The navigation object of a preloaded route cannot dispatch.
  const container = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (!isPreloaded) return;
    const timeout = setTimeout(() => {
      const state = navigation.getState();
      const preloadedRoutes = state.preloadedRoutes.filter(({ key }) => key !== route.key);
      const nextState = { ...state, preloadedRoutes };
      container?.dispatch({ ...CommonActions.reset(nextState), target: state.key });
    }, PRELOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [container, isPreloaded, navigation, route.key]);

  return (
    <NavigationContext value={stableNavigation}>
      <NavigationRouteContext value={route}>
        <Activity mode={isPreloaded ? 'hidden' : 'visible'}>{children}</Activity>
      </NavigationRouteContext>
    </NavigationContext>
  );
}

function createForwarder(initialTarget: StackNavigation) {
  let target = initialTarget;
  return {
    proxy: new Proxy(target, { get: (_, name): unknown => Reflect.get(target, name) }),
    setTarget(navigation: StackNavigation) {
      target = navigation;
    },
  };
}

/** Returns an object that keeps its identity and forwards to the latest `navigation`. */
function useStableNavigation(navigation: StackNavigation): StackNavigation {
  const [forwarder] = useState(() => createForwarder(navigation));
  // Insertion effects precede the effects in which the screen subscribes to `navigation`.
  useInsertionEffect(() => forwarder.setTarget(navigation), [forwarder, navigation]);
  return forwarder.proxy;
}
