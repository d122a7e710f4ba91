import UserStar from 'lucide-react-native/icons/user-star';
import Vote from 'lucide-react-native/icons/vote';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tile } from '@/components/ui/Tile';
import { useToday } from '@/context/contexts';
import { listPositionSlots, type PositionSlot } from '@/domain/activities/elections';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { formatTermDates, formatTimeServed } from '@/formatting/activities';
import { joinDetails } from '@/formatting/text';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { SIZES } from '@/theme';
import { formatSlotTitle } from './formatSlotTitle';

const MIN_FOOTER_HEIGHT = 73;

export function PositionsScreen() {
  const createLink = useCreateLink();
  const today = useToday();
  const slots = listPositionSlots(useActiveRoster());
  const filledSlots = slots.filter(({ holder }) => holder);
  const sections = [
    { key: 'filled', title: t('positions.serving'), data: filledSlots },
    { key: 'vacant', title: t('positions.vacant'), data: slots.filter(({ holder }) => !holder) },
  ];

  function renderRow(slot: PositionSlot) {
    const title = formatSlotTitle(slot);
    if (!slot.holder) return <MenuRow icon={UserStar} title={title} titleTone="secondary" />;
    const { records, term } = slot.holder;
    return (
      <ListRow
        title={title}
        detail={[
          joinDetails(getDisplayName(records.scout), formatTermDates(term)),
          formatTimeServed(term, today),
        ].join('\n')}
        leading={<Tile text={getInitials(records.scout)} tone="accent" />}
        onPress={createLink('PositionForm', { scoutId: term.scoutId, termId: term.id })}
      />
    );
  }

  return (
    <Screen
      title={t('positions.title')}
      footer={
        <Button
          variant="primary"
          icon={Vote}
          label={t('positions.election.title')}
          onPress={createLink('Election')}
        />
      }
    >
      <PanelList
        sections={filledSlots.length > 0 ? sections : []}
        getRowKey={({ key }) => key}
        renderRow={renderRow}
        minHeaderHeight={MIN_FOOTER_HEIGHT}
        minRowHeight={({ holder }) => (holder ? SIZES.threeLineRow : SIZES.row)}
        emptyState={
          <EmptyState
            icon={UserStar}
            title={t('positions.emptyTitle')}
            message={t('positions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
