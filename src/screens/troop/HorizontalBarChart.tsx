import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { formatNumber } from '@/formatting/text';
import { COMPACT_FONT_SCALE, createStyleHook, SIZES, SPACING } from '@/theme';
import { BarButton } from './BarButton';
import { BarPlot } from './BarPlot';
import { useChartWidth, type BarChartProps } from './chartBars';

const BAND_HEIGHT = SIZES.touchTarget;
const BAR_THICKNESS = 18;
/** Fits the longest word of a badge name at the default text scale. */
const LABEL_WIDTH = 120;
const VALUE_WIDTH = 48;

export function HorizontalBarChart({ bars, hasPlot }: BarChartProps) {
  const styles = useStyles();
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const plotWidth = useChartWidth() - labelWidth - VALUE_WIDTH;
  // The plot is rotated around its center, which moves its corner by this offset.
  const rotationOffset = (plotWidth - BAND_HEIGHT * bars.length) / 2;
  const plotStyle: ViewStyle = {
    left: labelWidth + rotationOffset,
    top: -rotationOffset,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <Panel>
      <View style={styles.chart}>
        {hasPlot &&
          bars.map(({ key }, index) => (
            <View
              key={key}
              style={[styles.track, { top: index * BAND_HEIGHT, left: labelWidth }]}
            />
          ))}
        {hasPlot && (
          <BarPlot
            bars={bars}
            maxLength={plotWidth}
            bandSize={BAND_HEIGHT}
            barThickness={BAR_THICKNESS}
            style={plotStyle}
          />
        )}
        {bars.map((bar) => (
          <BarButton key={bar.key} bar={bar} style={styles.band}>
            <AppText
              variant="caption"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={{ width: labelWidth - SPACING.screen }}
            >
              {bar.label}
            </AppText>
            <AppText variant="smallLabel" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatNumber(bar.value)}
            </AppText>
          </BarButton>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  chart: { backgroundColor: palette.surface },
  track: {
    position: 'absolute',
    right: VALUE_WIDTH,
    height: BAR_THICKNESS,
    marginTop: (BAND_HEIGHT - BAR_THICKNESS) / 2,
    backgroundColor: palette.background,
  },
  band: {
    height: BAND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.row,
  },
}));
