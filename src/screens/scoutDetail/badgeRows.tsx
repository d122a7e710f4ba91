import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EAGLE_SLOTS, MERIT_BADGES, type MeritBadge } from '@/catalogue';
import { PanelRow } from '@/components/ui/Panel';
import { getBadgeProgress, getBadgeStatus } from '@/domain/advancement/badgeProgress';
import { getUnearnedStartByBadgeId } from '@/domain/advancement/badgeStarts';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { splitIntoChunks } from '@/domain/arrays';
import type { ScoutRecords } from '@/domain/records/troop';
import { t } from '@/i18n';
import { BadgeCell } from './BadgeCell';
import { GroupTitleRow, ListSectionHeader } from './ListSectionHeader';

const ALTERNATIVE_SLOTS = EAGLE_SLOTS.filter((slot) => slot.badges.length > 1);
const MANDATORY_BADGES = EAGLE_SLOTS.flatMap(({ badges }) => (badges.length === 1 ? badges : []));

/** Returns the list rows of the Badges tab. */
export function renderBadgeRows(
  records: ScoutRecords,
  columnCount: number,
  onSelectItem: (item: AdvancementItem) => void,
): ReactElement[] {
  const progress = getBadgeProgress(records);
  const isStarted = (badge: MeritBadge) => getUnearnedStartByBadgeId(records).has(badge.id);
  const earnedElectives = progress.awards
    .map(({ badge }) => badge)
    .filter((badge) => !badge.required);
  const unearnedElectives = MERIT_BADGES.filter(
    (badge) => getBadgeStatus(progress, badge) === 'elective',
  );

  function renderGroup(key: string, title: string, badges: readonly MeritBadge[]): ReactElement[] {
    if (badges.length === 0) return [];
    return [
      <GroupTitleRow key={key} title={title} />,
      ...splitIntoChunks(badges, columnCount).map((rowBadges, rowIndex) => (
        <PanelRow key={`${key}.${rowIndex}`} style={styles.gridRow}>
          {rowBadges.map((badge) => (
            <BadgeCell
              key={badge.id}
              badge={badge}
              status={getBadgeStatus(progress, badge)}
              earnedOn={progress.awardByBadgeId.get(badge.id)?.earnedOn}
              isStarted={isStarted(badge)}
              onPress={onSelectItem}
            />
          ))}
        </PanelRow>
      )),
    ];
  }

  return [
    <ListSectionHeader
      key="required"
      isFirst
      title={t('scoutDetail.badges.required')}
      caption={t('common.progressCount', {
        completedCount: progress.filledSlotCount,
        totalCount: EAGLE_SLOTS.length,
      })}
    />,
    ...ALTERNATIVE_SLOTS.flatMap((slot) =>
      renderGroup(slot.id, t('scoutDetail.badges.earnOne'), slot.badges),
    ),
    ...renderGroup('mandatory', t('scoutDetail.badges.earnAll'), MANDATORY_BADGES),
    <ListSectionHeader
      key="electives"
      title={t('scoutDetail.badges.electives')}
      caption={t('scoutDetail.badges.earnedCount', { count: earnedElectives.length })}
    />,
    ...renderGroup('earned', t('scoutDetail.badges.earned'), earnedElectives),
    ...renderGroup(
      'started',
      t('activities.badgeStart.groupTitle'),
      unearnedElectives.filter(isStarted),
    ),
    ...renderGroup(
      'unearned',
      t('scoutDetail.badges.notEarned'),
      unearnedElectives.filter((badge) => badge.active && !isStarted(badge)),
    ),
  ];
}

const styles = StyleSheet.create({ gridRow: { flexDirection: 'row' } });
