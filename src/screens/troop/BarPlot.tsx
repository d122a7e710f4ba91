import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '@/theme';
import { getMaxValue, type ChartBar } from './chartBars';

interface BarPlotProps {
  bars: readonly ChartBar[];
  /** The length of the longest bar. */
  maxLength: number;
  bandSize: number;
  barThickness: number;
  style: ViewStyle;
}

/** Replaces the empty text that the library mounts under each bar. */
const renderNoLabel = () => null;

/**
 * Draws vertical bars without axes, as an overlay that ignores touches. The library's bars have no
 * accessibility label and a short one is too small to tap, so each chart renders its own buttons.
 */
export function BarPlot({ bars, maxLength, bandSize, barThickness, style }: BarPlotProps) {
  const palette = usePalette();
  const width = bandSize * bars.length;
  const spacing = bandSize - barThickness;
  return (
    <View
      aria-hidden
      testID="bar-plot"
      style={[styles.plot, { width, height: maxLength, paddingLeft: spacing / 2 }, style]}
    >
      <BarChart
        data={bars.map(({ value, isMuted }) => ({
          value,
          frontColor: isMuted ? palette.controlBorder : palette.accent,
          labelComponent: renderNoLabel,
        }))}
        width={width}
        height={maxLength}
        maxValue={getMaxValue(bars)}
        noOfSections={1}
        barWidth={barThickness}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
