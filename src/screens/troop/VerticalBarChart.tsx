import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { COMPACT_FONT_SCALE, createStyleHook, SPACING } from '@/theme';
import { BarButton } from './BarButton';
import { BarPlot } from './BarPlot';
import { getMaxValue, useChartWidth, type BarChartProps } from './chartBars';

const PLOT_HEIGHT = 132;
/** The space above the tallest bar, for its value. */
const PLOT_TOP = 38;

export function VerticalBarChart({ bars, hasPlot }: BarChartProps) {
  const styles = useStyles();
  const bandWidth = useChartWidth() / bars.length;
  const maxValue = getMaxValue(bars);
  return (
    <Panel>
      <View style={styles.chart}>
        {hasPlot && (
          <BarPlot
            bars={bars}
            maxLength={PLOT_HEIGHT}
            bandSize={bandWidth}
            barThickness={28}
            style={{ top: PLOT_TOP }}
          />
        )}
        {bars.map((bar) => (
          <BarButton key={bar.key} bar={bar} style={{ width: bandWidth }}>
            <View
              style={[
                styles.valueColumn,
                { paddingBottom: (bar.value / maxValue) * PLOT_HEIGHT + 2 },
              ]}
            >
              <AppText
                variant="smallLabel"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {bar.value}
              </AppText>
            </View>
            <AppText
              variant="caption"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {bar.label}
            </AppText>
          </BarButton>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  chart: { flexDirection: 'row', backgroundColor: palette.surface },
  valueColumn: { height: PLOT_TOP + PLOT_HEIGHT, justifyContent: 'flex-end' },
  label: { paddingTop: SPACING.tiny, paddingBottom: SPACING.row },
}));
