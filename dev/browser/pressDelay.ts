import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

interface MemoizedForwardRef {
  type: { render: (props: object, ref: unknown) => ReactNode };
}

/** A phone calls `onPressIn` when the touch starts. react-native-web waits 50 ms by default. */
export function removePressDelay() {
  const { type } = Pressable as unknown as MemoizedForwardRef;
  const { render } = type;
  type.render = (props, ref) => render({ delayPressIn: 0, ...props }, ref);
}
