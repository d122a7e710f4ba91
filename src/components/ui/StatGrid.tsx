import { StyleSheet } from 'react-native';
import { useIsCompactLayout, useIsStackedLayout } from '@/hooks/ui/useLayout';
import { layoutStyles, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Panel, PanelCell } from './Panel';

interface StatGridProps {
  stats: readonly { label: string; value: string }[];
}

export function StatGrid({ stats }: StatGridProps) {
  const isStacked = useIsStackedLayout();
  const isCompact = useIsCompactLayout();
  return (
    <Panel style={!isStacked && styles.row}>
      {stats.map(({ label, value }) => (
        <PanelCell
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, isCompact && styles.compactCell, !isStacked && layoutStyles.fill]}
        >
          <AppText variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </PanelCell>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { gap: 0, padding: SPACING.row, paddingRight: SPACING.tiny },
  compactCell: { paddingLeft: SPACING.small },
});
