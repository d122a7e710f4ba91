import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findPreviousRank, type Rank } from '@/catalogue';
import { ListRow } from '@/components/ui/ListRow';
import { PanelRow } from '@/components/ui/Panel';
import { findBackfillDate } from '@/domain/advancement/rankBackfill';
import {
  findRankAward,
  getRankProgress,
  isRankHidden,
  type RankProgress,
} from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { SPACING, usePalette } from '@/theme';

interface RankHeaderRowProps {
  rank: Rank;
  progress: RankProgress;
  isFirst: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function RankHeaderRow({
  rank,
  progress,
  isFirst,
  isExpanded,
  onToggle,
}: RankHeaderRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const award = findRankAward(progress, rank.code);
  const previousRank = findPreviousRank(rank.code);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <PanelRow isFirst style={!isFirst && styles.followingSection}>
      {previousRank && isRankHidden(progress, rank.code) ? (
        <ListRow
          accessible
          title={rank.title}
          titleTone="secondary"
          value={t('scoutDetail.ranks.locked', { rank: previousRank.title })}
          trailing={<Lock size={16} color={palette.secondaryText} />}
        />
      ) : (
        <ListRow
          aria-expanded={isExpanded}
          title={rank.title}
          value={
            award
              ? t('scoutDetail.ranks.earnedOn', { date: formatDate(award.awardedOn) })
              : t('scoutDetail.ranks.incompleteCount', {
                  count: progress.incompleteRequirements.length,
                })
          }
          trailing={<Chevron size={16} color={palette.secondaryText} />}
          onPress={onToggle}
        />
      )}
    </PanelRow>
  );
}

interface BackfillRowProps {
  records: ScoutRecords;
  rank: Rank;
  onPress: () => void;
}

export function BackfillRow({ records, rank, onPress }: BackfillRowProps) {
  const { t } = useTranslation();
  const isNextRank = rank === getRankProgress(records).nextRank;
  if (!isNextRank && findBackfillDate(records, rank.code) === null) return null;
  return (
    <PanelRow>
      <ListRow
        title={
          isNextRank ? t('scoutDetail.ranks.backfill') : t('scoutDetail.ranks.changeBackfillDate')
        }
        titleTone="accent"
        onPress={onPress}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({ followingSection: { marginTop: SPACING.row } });
