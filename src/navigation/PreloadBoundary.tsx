import {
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
import { IsPreloadingContext } from '@/context/contexts';
import { CANCEL_PRELOAD } from '@/hooks/useLinks';
import { getPreloadStatus } from './preloadRouter';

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
  const status = getPreloadStatus(navigation.getState(), route.key);
  const isHidden = status !== 'opened';

  // The navigation object of a preloaded route cannot dispatch.
  const container = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (status !== 'preloaded') return;
    const timeout = setTimeout(() => {
      const target = navigation.getState().key;
      container?.dispatch({ type: CANCEL_PRELOAD, payload: { name: route.name }, target });
    }, PRELOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [container, navigation, route.name, status]);

  if (status === 'canceled') return null;
  return (
    <NavigationContext value={stableNavigation}>
      <NavigationRouteContext value={route}>
        <IsPreloadingContext value={isHidden}>
          <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>
        </IsPreloadingContext>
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
