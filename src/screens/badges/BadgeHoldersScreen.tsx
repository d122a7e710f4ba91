import type { StaticScreenProps } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { getBadge } from '@/catalogue';
import { BadgeMedallion } from '@/components/BadgeMedallion';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PanelList } from '@/components/PanelList';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { TitleBanner } from '@/components/TitleBanner';
import { getCompletionDate } from '@/domain/advancement/completions';
import type { ScoutRecords } from '@/domain/records/troop';
import { getHoldersByBadgeId } from '@/domain/reports/scoutGroups';
import { getFullName, getInitials } from '@/domain/scouts/names';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { formatDate, formatRankAndPatrol, joinDetails } from '@/i18n/formatters';
import { formatBadgeDetail } from './formatBadgeDetail';

export function BadgeHoldersScreen({ route }: StaticScreenProps<{ badgeId: string }>) {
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
