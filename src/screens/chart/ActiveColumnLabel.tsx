import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Sheet } from '@/components/overlays/Sheet';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { formatChartSubject, formatColumnDetails } from '@/formatting/charts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, SPACING } from '@/theme';
import type { GridContext } from './gridContext';

const HEIGHT = 72;

/** Names the column tapped last. Its height is fixed, so that no tap moves the cells below it. */
export function ActiveColumnLabel({ context: { chart, activeColumn } }: { context: GridContext }) {
  const styles = useStyles();
  const height = HEIGHT * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const column = useStore(activeColumn, ({ index }) => chart.columns[index]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!column) return null;

  return (
    <>
      <AppPressable
        role="button"
        accessibilityHint={t('badges.chart.showDetails')}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.panel, { height }, pressed && layoutStyles.pressed]}
      >
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {`${column.number}  ${column.label}`}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('badges.chart.hint')}
        </AppText>
      </AppPressable>
      {isSheetOpen && (
        <Sheet
          overline={joinDetails(formatChartSubject(chart.subject), column.number)}
          title={column.label}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText tone="secondary">{formatColumnDetails(chart.subject, column)}</AppText>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.row,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: palette.border,
    borderLeftColor: palette.accent,
    backgroundColor: palette.surface,
  },
}));
