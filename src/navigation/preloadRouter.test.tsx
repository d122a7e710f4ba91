import { CommonActions, StackRouter, type NavigationAction } from '@react-navigation/native';
import { CANCEL_PRELOAD } from '@/hooks/useLinks';
import { extendStackRouter, getPreloadStatus } from './preloadRouter';

const options = { routeNames: ['List', 'Detail', 'Form'], routeParamList: {}, routeGetIdList: {} };
const stackRouter = StackRouter({});
const router = { ...stackRouter, ...extendStackRouter<NavigationAction>(stackRouter) };

function applyActions(...actions: NavigationAction[]) {
  return actions.reduce((state, action) => {
    const nextState = router.getStateForAction(state, action, options);
    return router.getRehydratedState(nextState ?? state, options);
  }, router.getInitialState(options));
}

const listNames = (routes: { name: string }[]) => routes.map(({ name }) => name);

test('a preload replaces the previous one, so opening it reorders no native screen', () => {
  const state = applyActions(CommonActions.preload('Detail'), CommonActions.preload('Form'));

  expect(listNames(state.preloadedRoutes)).toEqual(['Form']);
});

test('navigate with pop opens a screen that is preloaded', () => {
  const state = applyActions(
    CommonActions.preload('Detail'),
    CommonActions.navigate('Detail', undefined, { pop: true }),
  );

  expect(listNames(state.routes)).toEqual(['List', 'Detail']);
});

describe('a canceled preload', () => {
  const actions = [
    CommonActions.preload('Detail'),
    { type: CANCEL_PRELOAD, payload: { name: 'Detail' } },
  ];

  function listStatuses(state: ReturnType<typeof applyActions>) {
    return state.preloadedRoutes.map(({ key }) => getPreloadStatus(state, key));
  }

  test('keeps its native screen in the stack', () => {
    expect(listStatuses(applyActions(...actions))).toEqual(['canceled']);
  });

  test('starts again at the next touch', () => {
    const state = applyActions(...actions, CommonActions.preload('Detail'));

    expect(listStatuses(state)).toEqual(['preloaded']);
  });
});
