import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EAGLE_SLOTS, type MeritBadge } from '@/catalogue';
import { AppText } from '@/components/AppText';
import { PanelRow } from '@/components/Panel';
import { SectionHeader } from '@/components/Section';
import { getBadgeProgress, getBadgeStatus } from '@/domain/advancement/badgeProgress';
import { ACTIVE_BADGES } from '@/domain/advancement/badgeSearch';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { splitIntoChunks } from '@/domain/collections';
import type { ScoutRecords } from '@/domain/records/troop';
import { useIsCompactLayout, useIsStackedLayout } from '@/hooks/useLayout';
import { createStyleHook, SPACING } from '@/theme';
import { BadgeCell } from './BadgeCell';

const ALTERNATIVE_SLOTS = EAGLE_SLOTS.filter((slot) => slot.badges.length > 1);
const MANDATORY_BADGES = EAGLE_SLOTS.flatMap(({ badges }) => (badges.length === 1 ? badges : []));

function useColumnCount(): number {
  const isCompact = useIsCompactLayout();
  if (useIsStackedLayout()) return 1;
  return isCompact ? 2 : 3;
}

/** Returns the list rows of the Badges tab. */
export function useBadgeRows(
  records: ScoutRecords,
  onSelectItem: (item: AdvancementItem) => void,
): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  const columnCount = useColumnCount();
  const progress = getBadgeProgress(records);
  const earnedElectives = progress.awards
    .map(({ badge }) => badge)
    .filter((badge) => !badge.required);
  const unearnedElectives = ACTIVE_BADGES.filter(
    (badge) => getBadgeStatus(progress, badge) === 'elective',
  );

  function renderGroup(key: string, title: string, badges: readonly MeritBadge[]): ReactElement[] {
    if (badges.length === 0) return [];
    return [
      <PanelRow key={key}>
        <AppText variant="caption" tone="secondary" style={styles.groupTitle}>
          {title}
        </AppText>
      </PanelRow>,
      ...splitIntoChunks(badges, columnCount).map((rowBadges, rowIndex) => (
        <PanelRow key={`${key}.${rowIndex}`} style={styles.gridRow}>
          {rowBadges.map((badge) => (
            <BadgeCell
              key={badge.id}
              badge={badge}
              status={getBadgeStatus(progress, badge)}
              earnedOn={progress.awardByBadgeId.get(badge.id)?.earnedOn}
              onPress={onSelectItem}
            />
          ))}
        </PanelRow>
      )),
    ];
  }

  return [
    <View key="required" style={styles.sectionHeader}>
      <SectionHeader
        title={t('scoutDetail.badges.required')}
        caption={t('common.progressCount', {
          completedCount: progress.filledSlotCount,
          totalCount: EAGLE_SLOTS.length,
        })}
      />
    </View>,
    ...ALTERNATIVE_SLOTS.flatMap((slot) =>
      renderGroup(slot.id, t('scoutDetail.badges.earnOne'), slot.badges),
    ),
    ...renderGroup('mandatory', t('scoutDetail.badges.earnAll'), MANDATORY_BADGES),
    <View key="electives" style={[styles.sectionHeader, styles.followingSection]}>
      <SectionHeader
        title={t('scoutDetail.badges.electives')}
        caption={t('scoutDetail.badges.earnedCount', { count: earnedElectives.length })}
      />
    </View>,
    ...renderGroup('earned', t('scoutDetail.badges.earned'), earnedElectives),
    ...renderGroup('unearned', t('scoutDetail.badges.notEarned'), unearnedElectives),
  ];
}

const useStyles = createStyleHook((palette) => ({
  sectionHeader: { borderBottomWidth: 1, borderColor: palette.border },
  followingSection: { marginTop: SPACING.section },
  groupTitle: {
    paddingHorizontal: SPACING.row,
    paddingVertical: 6,
    backgroundColor: palette.insetSurface,
  },
  gridRow: { flexDirection: 'row' },
}));
