import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

function useLeaderHandler(
  followerRef: AnimatedRef<Animated.ScrollView>,
  sharedOffset: SharedValue<number>,
  onScroll: (offset: number) => void,
) {
  return useAnimatedScrollHandler(({ contentOffset: { x: offset } }) => {
    // The follower reports the offset that it was given; passing that back would stop a fling.
    if (Math.abs(offset - sharedOffset.get()) < 1) return;
    sharedOffset.set(offset);
    scrollTo(followerRef, offset, 0, false);
    scheduleOnRN(onScroll, offset);
  });
}

/** Keeps two horizontal scroll views at one offset, on the UI thread. Either one can be dragged. */
export function useLinkedScroll(onScroll: (offset: number) => void) {
  const headerRef = useAnimatedRef<Animated.ScrollView>();
  const bodyRef = useAnimatedRef<Animated.ScrollView>();
  const sharedOffset = useSharedValue(0);
  return {
    headerProps: { ref: headerRef, onScroll: useLeaderHandler(bodyRef, sharedOffset, onScroll) },
    bodyProps: { ref: bodyRef, onScroll: useLeaderHandler(headerRef, sharedOffset, onScroll) },
  };
}
