import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName, getInitials } from '@/domain/scouts/names';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { Tile } from '../ui/Tile';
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
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { scout } = records;
  const progress = getRankProgress(records);
  const name = getFullName(scout);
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
          <Stack gap="tiny" style={styles.summary}>
            <RankTrack progress={progress} isSmall />
            <AppText variant="caption" tone="secondary">
              {badgeCountText}
            </AppText>
          </Stack>
        )
      }
      onPress={() => onPress(scout.id)}
    />
  );
});

const styles = StyleSheet.create({ summary: { alignItems: 'flex-end' } });
