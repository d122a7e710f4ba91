import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '@/theme';

const DOUBLE_TAP_INTERVAL_MS = 350;
/** Half a touch target, so the center of an adjacent control is always out of range. */
const DOUBLE_TAP_SLOP = SIZES.touchTarget / 2;

/** Relative to the root view. */
interface Point {
  x: number;
  y: number;
}

/** Registers a tap at `point`. Returns false for the second tap of a double tap. */
export const AcceptTapContext = createContext<(point: Point) => boolean>(() => true);

function isWithinSlop(first: Point, second: Point): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

/**
 * Disables the area around each `AppPressable` tap for `DOUBLE_TAP_INTERVAL_MS`. An overlay blocks
 * whatever the tap reveals there, native controls included. `acceptTap` rejects a tap that was
 * queued before the overlay mounted. The parent must fill the root view.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [blockedPoint, setBlockedPoint] = useState<Point | null>(null);
  const blockedPointRef = useRef<Point>(null);

  const acceptTap = useCallback((point: Point) => {
    if (blockedPointRef.current && isWithinSlop(blockedPointRef.current, point)) return false;
    blockedPointRef.current = point;
    setBlockedPoint(point);
    return true;
  }, []);

  // The interval starts after the render that the tap caused, so a slow render does not shorten it.
  useEffect(() => {
    if (!blockedPoint) return;
    const timeout = setTimeout(() => {
      blockedPointRef.current = null;
      setBlockedPoint(null);
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [blockedPoint]);

  return (
    <AcceptTapContext value={acceptTap}>
      {children}
      {blockedPoint && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: blockedPoint.x, top: blockedPoint.y }]}
        />
      )}
    </AcceptTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
