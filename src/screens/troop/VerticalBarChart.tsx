import { View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, SPACING } from '@/theme';
import { BarPlot } from './BarPlot';
import { getMaxValue, useChartWidth, type ChartBar } from './chartBars';

const PLOT_HEIGHT = 132;
/** The space above the tallest bar, for its value. */
const PLOT_TOP = 38;

export function VerticalBarChart({ bars }: { bars: readonly ChartBar[] }) {
  const styles = useStyles();
  const bandWidth = useChartWidth() / bars.length;
  const maxValue = getMaxValue(bars);
  return (
    <Panel>
      <View style={styles.chart}>
        <BarPlot
          bars={bars}
          maxLength={PLOT_HEIGHT}
          bandSize={bandWidth}
          barThickness={28}
          style={{ top: PLOT_TOP }}
        />
        {bars.map(({ key, label, accessibilityLabel, value, onPress }) => (
          <AppPressable
            key={key}
            role="button"
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={({ pressed }) => [
              { width: bandWidth },
              pressed && [styles.pressedBand, layoutStyles.pressed],
            ]}
          >
            <View
              style={[styles.valueColumn, { paddingBottom: (value / maxValue) * PLOT_HEIGHT + 2 }]}
            >
              <AppText
                variant="smallLabel"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {value}
              </AppText>
            </View>
            <AppText
              variant="caption"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  chart: { flexDirection: 'row', backgroundColor: palette.surface },
  pressedBand: { backgroundColor: palette.accentSurface },
  valueColumn: { height: PLOT_TOP + PLOT_HEIGHT, justifyContent: 'flex-end' },
  label: { paddingTop: SPACING.tiny, paddingBottom: SPACING.row },
}));
