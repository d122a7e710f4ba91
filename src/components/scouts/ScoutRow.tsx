import { memo } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { t } from '@/i18n';
import { createStyleHook, SIZES, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RankTrack } from './RankTrack';

interface ScoutRowProps extends AccessibilityProps {
  records: ScoutRecords;
  /** Defaults to the rank and patrol. */
  detail?: string;
  onPress: (scoutId: string) => void;
}

export const ScoutRow = memo(function ScoutRow({
  records,
  detail,
  onPress,
  ...accessibilityProps
}: ScoutRowProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { scout } = records;
  const progress = getRankProgress(records);
  const name = getDisplayName(scout);
  const detailText = detail ?? formatRankAndPatrol(records);
  const badgeCountText = t('common.badgeCount', { count: getBadgeProgress(records).awards.length });
  return (
    <ListRow
      {...accessibilityProps}
      aria-label={`${name}, ${detailText}, ${badgeCountText}`}
      title={name}
      detail={detailText}
      value={isStacked ? badgeCountText : undefined}
      leading={
        <AppText
          variant="smallLabel"
          tone="secondary"
          allowFontScaling={false}
          style={styles.initials}
        >
          {getInitials(scout)}
        </AppText>
      }
      trailing={
        !isStacked && (
          <View style={styles.summary}>
            <RankTrack progress={progress} isSmall />
            <AppText variant="caption" tone="secondary">
              {badgeCountText}
            </AppText>
          </View>
        )
      }
      onPress={() => onPress(scout.id)}
    />
  );
});

const useStyles = createStyleHook((palette) => ({
  // The look of a Tile in one view.
  initials: {
    width: SIZES.tile,
    flexShrink: 0,
    lineHeight: SIZES.tile - 2,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.insetSurface,
  },
  summary: { alignItems: 'flex-end', gap: SPACING.tiny },
}));
