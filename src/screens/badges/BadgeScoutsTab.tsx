import Award from 'lucide-react-native/icons/award';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactNode } from 'react';
import { hasBadgeRequirements } from '@/catalogue';
import { PanelList } from '@/components/layout/PanelList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Tile } from '@/components/ui/Tile';
import { getCompletionDate } from '@/domain/advancement/completions';
import { findPartial } from '@/domain/badgeRequirements/attempts';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { getHoldersByBadgeId } from '@/domain/scouts/scoutGroups';
import { formatDate } from '@/formatting/dates';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
import { PartialRow } from './PartialRow';

interface BadgeScoutsTabProps {
  badgeId: string;
  roster: Roster;
  header: ReactNode;
  minHeaderHeight: number;
}

/** Lists the scouts who are working on the badge, then those who have earned it. */
export function BadgeScoutsTab({ badgeId, roster, header, minHeaderHeight }: BadgeScoutsTabProps) {
  const createLink = useCreateLink();
  const workingScouts = roster.filter((records) => findPartial(records, badgeId));
  const holders = getHoldersByBadgeId(roster).get(badgeId) ?? [];
  const hasChart = workingScouts.length > 0 && hasBadgeRequirements(badgeId);

  const buildSection = (key: 'partials' | 'earnedBy', data: Roster) => ({
    key,
    title: t(`badges.detail.${key}`),
    caption: t('common.scoutCount', { count: data.length }),
    data,
  });

  function renderScoutRow(records: ScoutRecords) {
    const partial = findPartial(records, badgeId);
    if (partial) return <PartialRow partial={partial} />;
    const { scout } = records;
    const earnedOn = getCompletionDate(records, { type: 'badge', id: badgeId });
    return (
      <ListRow
        title={getDisplayName(scout)}
        detail={formatRankAndPatrol(records)}
        value={earnedOn ? formatDate(earnedOn) : undefined}
        leading={<Tile text={getInitials(scout)} />}
        onPress={createLink('ScoutDetail', { scoutId: scout.id })}
      />
    );
  }

  return (
    <PanelList
      sections={[buildSection('partials', workingScouts), buildSection('earnedBy', holders)]}
      getRowKey={({ scout }) => scout.id}
      renderRow={renderScoutRow}
      minHeaderHeight={minHeaderHeight + (hasChart ? SIZES.row + SPACING.row : 0)}
      header={
        <>
          {header}
          {hasChart && (
            <Panel>
              <MenuRow
                icon={Grid3x3}
                iconTone="accent"
                title={t('badges.detail.openChart')}
                detail={t('badges.detail.openChartDetail')}
                onPress={createLink('RequirementChart', { badgeId })}
              />
            </Panel>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={Award}
          title={t('badges.detail.emptyTitle')}
          message={t('badges.detail.emptyMessage')}
        />
      }
    />
  );
}
