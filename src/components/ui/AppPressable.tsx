import { useContext, type ComponentProps } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { AcceptTapContext } from '../overlays/DoubleTapGuard';

interface AppPressableProps extends Omit<
  ComponentProps<typeof Pressable>,
  'onPress' | 'onPressIn' | 'onTouchCancel'
> {
  /** A link renders its screen from the start of a touch, and stops when a scroll cancels it. */
  onPress: (() => unknown) & { preload?: () => void; cancelPreload?: () => void };
}

/** The base of every tappable control. It reports each tap to `DoubleTapGuard`. */
export function AppPressable({ onPress, ...pressableProps }: AppPressableProps) {
  const acceptTap = useContext(AcceptTapContext);

  function handlePress(event?: GestureResponderEvent) {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no coordinates.
    const isTap = x !== 0 || y !== 0;
    if (!isTap || acceptTap({ x, y })) onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      onPressIn={onPress.preload}
      onTouchCancel={onPress.cancelPreload}
      onPress={handlePress}
    />
  );
}
