import { memo } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { t } from '@/i18n';
import { SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { Deferred } from '../ui/Deferred';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { RankTrack } from './RankTrack';

interface ScoutRowProps extends AccessibilityProps {
  records: ScoutRecords;
  /** Defaults to the rank and patrol. */
  detail?: string;
  createLink: (scoutId: string) => () => void;
}

export const ScoutRow = memo(function ScoutRow({
  records,
  detail,
  createLink,
  ...accessibilityProps
}: ScoutRowProps) {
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
      leading={<Tile text={getInitials(scout)} />}
      trailing={
        !isStacked && (
          <View style={styles.summary}>
            <Deferred>
              <RankTrack progress={progress} isSmall />
            </Deferred>
            <AppText variant="caption" tone="secondary">
              {badgeCountText}
            </AppText>
          </View>
        )
      }
      onPress={createLink(scout.id)}
    />
  );
});

const styles = StyleSheet.create({
  summary: {
    minWidth: 68,
    minHeight: 32,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.tiny,
  },
});
