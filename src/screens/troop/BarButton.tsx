import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { createStyleHook, layoutStyles } from '@/theme';
import type { ChartBar } from './chartBars';

interface BarButtonProps extends PropsWithChildren {
  bar: ChartBar;
  style: ViewStyle;
}

/** Covers the band of one bar, so that a short bar is as easy to tap as a long one. */
export function BarButton({ bar, style, children }: BarButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable
      role="button"
      aria-label={bar.accessibilityLabel}
      onPress={bar.onPress}
      style={({ pressed }) => [style, pressed && [styles.pressed, layoutStyles.pressed]]}
    >
      {children}
    </AppPressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  pressed: { backgroundColor: palette.accentSurface },
}));
