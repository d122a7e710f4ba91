import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** True just after mounting, when a tap may be the second half of the one that caused the mount. */
export function useIsDoubleTapPossible(): boolean {
  const [isPossible, setIsPossible] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsPossible(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isPossible;
}

/** Blocks touches on its parent just after mounting, so a double tap cannot press a new control. */
export function DoubleTapGuard() {
  return useIsDoubleTapPossible() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
