import Award from 'lucide-react-native/icons/award';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { getBadge } from '@/catalogue';
import { BadgeMedallion } from '@/components/badges/BadgeMedallion';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { getCompletionDate } from '@/domain/advancement/completions';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName, getInitials } from '@/domain/scouts/names';
import { getHoldersByBadgeId } from '@/domain/scouts/scoutGroups';
import { formatDate } from '@/formatting/dates';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import type { RouteProps } from '@/navigation/routes';
import { formatBadgeDetail } from './formatBadgeDetail';

export function BadgeHoldersScreen({ route }: RouteProps<'BadgeHolders'>) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const { badgeId } = route.params;
  const badge = getBadge(badgeId);
  const holders = getHoldersByBadgeId(useActiveRoster()).get(badgeId) ?? [];
  const category = badge.required ? t('badges.holders.eagleRequired') : t('badges.elective');

  function renderHolderRow(records: ScoutRecords) {
    const { scout } = records;
    const earnedOn = getCompletionDate(records, { type: 'badge', id: badgeId });
    return (
      <ListRow
        title={getFullName(scout)}
        detail={formatRankAndPatrol(records)}
        value={earnedOn ? formatDate(earnedOn) : undefined}
        leading={<Tile text={getInitials(scout)} />}
        onPress={() => navigation.navigate('ScoutDetail', { scoutId: scout.id })}
      />
    );
  }

  return (
    <Screen title={t('badges.holders.title')}>
      <PanelList
        sections={[
          {
            key: 'holders',
            title: t('badges.holders.earnedBy'),
            caption: t('common.scoutCount', { count: holders.length }),
            data: holders,
          },
        ]}
        getRowKey={({ scout }) => scout.id}
        renderRow={renderHolderRow}
        header={
          <TitleBanner
            title={badge.name}
            subtitle={joinDetails(category, formatBadgeDetail(badge))}
            leading={<BadgeMedallion badgeId={badgeId} isLarge />}
          >
            <Button
              variant="primary"
              icon={UserRoundPlus}
              label={t('badges.holders.assign')}
              onPress={() => navigation.navigate('BulkBadge', { badgeId })}
            />
          </TitleBanner>
        }
        emptyState={
          <EmptyState
            icon={Award}
            title={t('badges.holders.emptyTitle')}
            message={t('badges.holders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
