import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { NoBadges } from '@/components/badges/NoBadges';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/context/contexts';
import {
  getFilterKey,
  groupScouts,
  type GroupDimension,
  type ScoutFilter,
} from '@/domain/scouts/scoutGroups';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { formatFilter } from '@/reports/builders/groupReport';
import { SIZES } from '@/theme';
import { useChartWidth, type ChartBar } from './chartBars';
import { HorizontalBarChart } from './HorizontalBarChart';
import { VerticalBarChart } from './VerticalBarChart';

const TOP_BADGE_COUNT = 6;
/** The width of the age chart's "Unknown" at the largest scale of an axis label. */
const WORD_LABEL_WIDTH = 78;

export function TroopChart({ dimension }: { dimension: GroupDimension }) {
  const createLink = useCreateLink();
  const groups = groupScouts(useActiveRoster(), dimension, useToday());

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
  return <MemoizedChartSection dimension={dimension} bars={bars} />;
}

interface ChartSectionProps {
  dimension: GroupDimension;
  bars: readonly ChartBar[];
}

function ChartSection({ dimension, bars }: ChartSectionProps) {
  const minBandWidth = bars.some((bar) => bar.isMuted) ? WORD_LABEL_WIDTH : SIZES.touchTarget;
  const fitsVerticalBars = useChartWidth() / bars.length >= minBandWidth;
  const Chart = dimension === 'age' && fitsVerticalBars ? VerticalBarChart : HorizontalBarChart;

  return (
    <Section
      title={t(`troop.charts.${dimension}.title`)}
      caption={t(`troop.charts.${dimension}.caption`)}
    >
      {bars.length > 0 ? <Chart bars={bars} /> : <NoBadges />}
    </Section>
  );
}

/** A label has the bar's group and its value, which determine the rest of the bar. */
const listLabels = ({ dimension, bars }: ChartSectionProps) => [
  dimension,
  ...bars.map((bar) => bar.accessibilityLabel),
];

/** Most writes change no bar. */
const MemoizedChartSection = memo(ChartSection, (previous, next) =>
  shallow(listLabels(previous), listLabels(next)),
);
