import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Chart } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getPreferredFullName } from '@/domain/scouts/names';
import { formatRowProgress } from '@/formatting/charts';
import { COMPACT_FONT_SCALE, createStyleHook, SPACING } from '@/theme';
import { ROW_HEIGHT } from './gridContext';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export const NameCell = memo(function NameCell({
  chart,
  records,
}: {
  chart: Chart;
  records: ScoutRecords;
}) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <AppText variant="smallLabel" {...TEXT_PROPS}>
        {getPreferredFullName(records.scout)}
      </AppText>
      <AppText variant="caption" tone="secondary" {...TEXT_PROPS}>
        {formatRowProgress(chart.getRow(records))}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  cell: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tiny,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
