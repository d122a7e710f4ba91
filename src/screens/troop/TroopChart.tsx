import { memo, useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';
import { NoBadges } from '@/components/badges/NoBadges';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/context/contexts';
import {
  getFilterKey,
  GROUP_DIMENSIONS,
  groupScouts,
  type GroupDimension,
  type ScoutFilter,
} from '@/domain/scouts/scoutGroups';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { formatFilter } from '@/reports/builders/groupReport';
import { SIZES } from '@/theme';
import { useChartWidth, type BarChartProps, type ChartBar } from './chartBars';
import { HorizontalBarChart } from './HorizontalBarChart';
import { VerticalBarChart } from './VerticalBarChart';

const TOP_BADGE_COUNT = 6;
/** The width of the age chart's "Unknown" at the largest scale of an axis label. */
const WORD_LABEL_WIDTH = 78;

interface TroopChartProps {
  dimension: GroupDimension;
  /** While the screen is at its top, a chart below the viewport omits its bars, which are most of its views. */
  isAtTop: boolean;
}

export function TroopChart({ dimension, isAtTop }: TroopChartProps) {
  const { height: windowHeight } = useWindowDimensions();
  const [top, setTop] = useState(dimension === GROUP_DIMENSIONS[0] ? 0 : Infinity);
  const hasPlot = !isAtTop || top < windowHeight - SIZES.minBarHeight;
  const createLink = useCreateLink();
  const groups = groupScouts(useActiveRoster(), dimension, useToday());

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen can report an empty layout.
    if (layout.height > 0) setTop(layout.y);
  }

  function formatAxisLabel(filter: ScoutFilter): string {
    if (filter.dimension === 'age') return filter.value?.toString() ?? t('troop.charts.unknownAge');
    return filter.value === null ? t('common.none') : formatFilter(filter);
  }

  const bars = (dimension === 'badge' ? groups.slice(0, TOP_BADGE_COUNT) : groups).map(
    ({ filter, scouts }): ChartBar => ({
      key: getFilterKey(filter),
      label: formatAxisLabel(filter),
      accessibilityLabel: `${formatFilter(filter)}, ${t('common.scoutCount', { count: scouts.length })}`,
      value: scouts.length,
      isMuted: filter.dimension === 'age' && filter.value === null,
      onPress: createLink('FilteredScoutList', { filter }),
    }),
  );
  return (
    <View onLayout={handleLayout}>
      <MemoizedChartSection dimension={dimension} bars={bars} hasPlot={hasPlot} />
    </View>
  );
}

interface ChartSectionProps extends BarChartProps {
  dimension: GroupDimension;
}

function ChartSection({ dimension, bars, hasPlot }: ChartSectionProps) {
  const minBandWidth = bars.some((bar) => bar.isMuted) ? WORD_LABEL_WIDTH : SIZES.touchTarget;
  const fitsVerticalBars = useChartWidth() / bars.length >= minBandWidth;
  const Chart = dimension === 'age' && fitsVerticalBars ? VerticalBarChart : HorizontalBarChart;

  return (
    <Section
      title={t(`troop.charts.${dimension}.title`)}
      caption={t(`troop.charts.${dimension}.caption`)}
    >
      {bars.length > 0 ? <Chart bars={bars} hasPlot={hasPlot} /> : <NoBadges />}
    </Section>
  );
}

/** A label has the bar's group and its value, which determine the rest of the bar. */
const listInputs = ({ dimension, bars, hasPlot }: ChartSectionProps) => [
  dimension,
  hasPlot,
  ...bars.map((bar) => bar.accessibilityLabel),
];

/** Most writes change no bar. */
const MemoizedChartSection = memo(ChartSection, (previous, next) =>
  shallow(listInputs(previous), listInputs(next)),
);
