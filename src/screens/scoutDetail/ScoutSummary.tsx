import { memo } from 'react';
import { View } from 'react-native';
import { RankTrack } from '@/components/scouts/RankTrack';
import { AppText } from '@/components/ui/AppText';
import { ContourLines } from '@/components/ui/ContourLines';
import { useToday } from '@/context/contexts';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatAge, formatPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useIsCompactLayout, useIsStackedLayout } from '@/hooks/ui/useLayout';
import { t } from '@/i18n';
import { createStyleHook, SPACING } from '@/theme';
import { ArchiveNotice } from './ArchiveNotice';
import { formatNextRank } from './formatNextRank';
import { ScoutActions } from './ScoutActions';

/** Includes the tabs above the list. */
export const MIN_SUMMARY_HEIGHT = 240;

interface ScoutSummaryProps {
  records: ScoutRecords;
  onAddBadge: () => void;
}

export function ScoutSummary({ records, onAddBadge }: ScoutSummaryProps) {
  const styles = useStyles();
  const today = useToday();
  const { scout } = records;
  const progress = getRankProgress(records);
  // The screen header has the requirement count too.
  const nextRankText = useIsCompactLayout() ? progress.nextRank?.title : formatNextRank(progress);
  const profileText = joinDetails(
    formatAge(scout.birthDate, today),
    scout.patrol && formatPatrol(scout.patrol),
  );

  return (
    <View style={styles.summary}>
      <ContourLines placement="corner" />
      {scout.archivedOn !== null && <ArchiveNotice scout={scout} />}
      {profileText ? <AppText variant="label">{profileText}</AppText> : null}
      <View style={styles.ranks}>
        <RankSummary
          label={t('scoutDetail.currentRank')}
          value={progress.currentRank?.title ?? t('common.none')}
        />
        <RankSummary
          label={t('scoutDetail.nextRank')}
          value={nextRankText ?? t('scoutDetail.allRanksEarned')}
          isNextRank
        />
      </View>
      <RankTrack progress={progress} />
      <ScoutActions scoutId={scout.id} onAddBadge={onAddBadge} />
    </View>
  );
}

interface RankSummaryProps {
  label: string;
  value: string;
  isNextRank?: boolean;
}

const RankSummary = memo(function RankSummary({
  label,
  value,
  isNextRank = false,
}: RankSummaryProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const align = isNextRank && !isStacked ? 'right' : undefined;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.rankSummary}>
      <AppText variant="caption" tone="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant="section" tone={isNextRank ? 'accent' : 'default'} align={align}>
        {value}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  summary: {
    gap: SPACING.row,
    marginBottom: SPACING.row,
    padding: SPACING.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  ranks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.row,
    marginBottom: -SPACING.tiny,
  },
  rankSummary: { flexGrow: 1 },
}));
