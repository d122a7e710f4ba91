import { useWindowDimensions } from 'react-native';
import { SIZES, SPACING } from '@/theme';

export interface ChartBar {
  key: string;
  label: string;
  accessibilityLabel: string;
  value: number;
  isMuted: boolean;
  onPress: () => void;
}

export interface BarChartProps {
  bars: readonly ChartBar[];
  /** False omits the drawn bars, and keeps their labels and buttons. */
  hasPlot: boolean;
}

export function getMaxValue(bars: readonly ChartBar[]): number {
  return Math.max(1, ...bars.map((bar) => bar.value));
}

/** The width inside a full-width panel. The chart library needs explicit dimensions. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) - 2 * (SPACING.screen + 1);
}
