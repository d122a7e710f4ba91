import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTION_WIDTH = 76;
const ACTIVATION_DISTANCE = 10;
const SNAP_DURATION_MS = 150;
/** A released row snaps to the end nearest to where its velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.05;

function createSwipe(setIsSwiped: (isSwiped: boolean) => void) {
  const translateX = new Animated.Value(0);
  let restingOffset = 0;

  function snapTo(offset: number) {
    restingOffset = offset;
    Animated.timing(translateX, {
      toValue: offset,
      duration: SNAP_DURATION_MS,
      useNativeDriver: false,
    }).start(({ finished }) => {
      if (finished && offset === 0) setIsSwiped(false);
    });
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiped(true))
    .onUpdate(({ translationX }) =>
      translateX.setValue(Math.min(0, Math.max(-ACTION_WIDTH, restingOffset + translationX))),
    )
    .onEnd(({ translationX, velocityX }) => {
      const projectedOffset = restingOffset + translationX + velocityX * PROJECTION_SECONDS;
      snapTo(projectedOffset < -ACTION_WIDTH / 2 ? -ACTION_WIDTH : 0);
    });

  return { gesture, style: { transform: [{ translateX }] }, closeRow: () => snapTo(0) };
}

interface SwipeableRowProps {
  renderContent: (isSwiped: boolean) => ReactNode;
  renderAction: (closeRow: () => void) => ReactNode;
}

/**
 * A row that a swipe to the left moves off one action. It mounts one gesture and no worklet, which
 * costs a fraction of ReanimatedSwipeable in a long list.
 */
export function SwipeableRow({ renderContent, renderAction }: SwipeableRowProps) {
  const [isSwiped, setIsSwiped] = useState(false);
  const [{ gesture, style, closeRow }] = useState(() => createSwipe(setIsSwiped));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={isSwiped && styles.swipedRow}>
        {isSwiped && <View style={styles.action}>{renderAction(closeRow)}</View>}
        <Animated.View style={isSwiped && style}>{renderContent(isSwiped)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  swipedRow: { overflow: 'hidden' },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, width: ACTION_WIDTH },
});
