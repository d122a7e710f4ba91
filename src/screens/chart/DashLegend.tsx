import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

/** A screen reader skips it, because each cell announces its own status. */
export function DashLegend() {
  return (
    <Deferred>
      <AppText
        aria-hidden
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.legend}
      >
        {t('badges.chart.dashLegend')}
      </AppText>
    </Deferred>
  );
}

const styles = StyleSheet.create({
  legend: { paddingLeft: SPACING.screen, paddingRight: SPACING.tiny },
});
