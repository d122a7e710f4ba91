import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useCallback } from 'react';
import type { FlowParamList, ScreenParamList } from '@/navigation/routes';

/** The type of the action that unmounts the content of the preloaded route `payload.name`. */
export const CANCEL_PRELOAD = 'CANCEL_PRELOAD';

/** An `onPress` handler that opens a screen. `AppPressable` calls its two methods. */
export type Link = (() => void) & { preload: () => void; cancelPreload: () => void };

/** A screen's name and its params. */
export type Destination<ParamList> = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? [name: Name, params?: ParamList[Name]]
    : [name: Name, params: ParamList[Name]];
}[keyof ParamList];

type CreateLink<ParamList> = (...destination: Destination<ParamList>) => Link;

function useCreateAnyLink() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback(
    (name: string, params?: object): Link =>
      Object.assign(() => navigation.navigate(name, params), {
        preload: () => navigation.preload(name, params),
        cancelPreload: () => navigation.dispatch({ type: CANCEL_PRELOAD, payload: { name } }),
      }),
    [navigation],
  );
}

/** For a screen inside a tab, which can open every screen. */
export const useCreateLink: () => CreateLink<ScreenParamList> = useCreateAnyLink;

/** For a component that can be in a full-screen flow, which opens only other flows. */
export const useCreateFlowLink: () => CreateLink<FlowParamList> = useCreateAnyLink;

/** Returns a stable function that creates a link to Scout Detail in the current tab. */
export function useCreateScoutLink(): (scoutId: string) => Link {
  const createLink = useCreateLink();
  return useCallback((scoutId) => createLink('ScoutDetail', { scoutId }), [createLink]);
}

/** Returns a link that runs `action` before it opens the screen of `link`. */
export function prependAction(action: () => void, link: Link): Link {
  function handlePress() {
    action();
    link();
  }
  return Object.assign(handlePress, { preload: link.preload, cancelPreload: link.cancelPreload });
}
