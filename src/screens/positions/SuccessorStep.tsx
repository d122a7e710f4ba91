import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { NoMatchingScouts, RosterFilterControls } from '@/components/scouts/RosterFilterControls';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import { listCurrentPositions, type PositionSlot } from '@/domain/activities/elections';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import { formatSlotTitle } from './formatSlotTitle';

interface SuccessorStepProps {
  roster: Roster;
  slot: PositionSlot;
  isAssigned: boolean;
  /** Called with null to leave `slot` vacant, and with undefined to leave it unchanged. */
  onAssign: (successor: ScoutRecords | null | undefined) => void;
}

export function SuccessorStep({ roster, slot, isAssigned, onAssign }: SuccessorStepProps) {
  const filter = useRosterFilter(roster, slot.patrol);
  const { holder } = slot;

  function renderRow(records: ScoutRecords) {
    const positionTitles = listCurrentPositions(records).map(({ title }) => title);
    return (
      <ListRow
        title={getDisplayName(records.scout)}
        detail={joinDetails(formatRankAndPatrol(records), ...positionTitles)}
        leading={<Tile text={getInitials(records.scout)} />}
        trailing={null}
        onPress={() => onAssign(records)}
      />
    );
  }

  return (
    <Screen
      title={formatSlotTitle(slot)}
      subtitle={
        holder
          ? t('positions.election.currentHolder', { name: getDisplayName(holder.records.scout) })
          : t('positions.vacant')
      }
      footer={
        (holder !== null || isAssigned) && (
          <ButtonRow>
            {holder && (
              <Button label={t('positions.election.leaveVacant')} onPress={() => onAssign(null)} />
            )}
            {isAssigned && (
              <Button label={t('positions.election.reset')} onPress={() => onAssign(undefined)} />
            )}
          </ButtonRow>
        )
      }
    >
      <PanelList
        sections={[{ key: 'scouts', data: filter.matchingScouts }]}
        getRowKey={({ scout }) => scout.id}
        renderRow={renderRow}
        header={<RosterFilterControls filter={filter} />}
        emptyState={<NoMatchingScouts filter={{ ...filter, archivedMatches: [] }} />}
      />
    </Screen>
  );
}
