import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { SPACING } from '@/theme';
import { AppText } from './AppText';
import { Panel, PanelCell } from './Panel';

interface StatGridProps {
  stats: readonly { label: string; value: string }[];
}

export function StatGrid({ stats }: StatGridProps) {
  const isCompact = useIsCompactLayout();
  const columnStyle = stats.length % 2 === 0 ? styles.halfColumn : styles.thirdColumn;
  return (
    <Panel style={styles.row}>
      {stats.map(({ label, value }) => (
        <PanelCell
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, isCompact && styles.compactCell, columnStyle]}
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
  // A cell is never narrower than its label: one that does not fit moves to the next row.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  halfColumn: { flexGrow: 1, minWidth: '49.5%' },
  thirdColumn: { flexGrow: 1, minWidth: '28%' },
  cell: { gap: 0, padding: SPACING.row, paddingRight: SPACING.tiny },
  compactCell: { paddingLeft: SPACING.small },
});
