import UserStar from 'lucide-react-native/icons/user-star';
import { memo } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Tile } from '@/components/ui/Tile';
import {
  listReplacedHolders,
  type PositionSlot,
  type SlotAssignment,
} from '@/domain/activities/elections';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { t } from '@/i18n';
import { formatSlotTitle } from './formatSlotTitle';

interface ElectionRowProps {
  slot: PositionSlot;
  assignments: readonly SlotAssignment[];
  onPress: (slot: PositionSlot) => void;
}

function formatAssignment(
  { slot: { holder }, successor }: SlotAssignment,
  assignments: readonly SlotAssignment[],
): string {
  const name = successor && getDisplayName(successor.scout);
  if (holder && listReplacedHolders(assignments).includes(holder)) {
    const previousName = getDisplayName(holder.records.scout);
    return name
      ? t('positions.election.replaces', { name, previousName })
      : t('positions.election.stepsDown', { name: previousName });
  }
  if (!name) return t('positions.vacant');
  return successor === holder?.records ? t('positions.election.continues', { name }) : name;
}

/** `otherAssignment` gives the holder of `slot` a second position. */
function formatHolder({ holder }: PositionSlot, otherAssignment: SlotAssignment | undefined) {
  if (!holder) return t('positions.vacant');
  const name = getDisplayName(holder.records.scout);
  return otherAssignment
    ? t('positions.election.alsoElected', { name, position: otherAssignment.slot.position.title })
    : name;
}

export const ElectionRow = memo(function ElectionRow({
  slot,
  assignments,
  onPress,
}: ElectionRowProps) {
  const assignment = assignments.find((candidate) => candidate.slot === slot);
  const otherAssignment = assignment
    ? undefined
    : assignments.find(({ successor }) => successor === slot.holder?.records);
  const records = assignment ? assignment.successor : slot.holder?.records;
  const tone = assignment ? 'accent' : 'secondary';
  return (
    <ListRow
      title={formatSlotTitle(slot)}
      detail={
        assignment ? formatAssignment(assignment, assignments) : formatHolder(slot, otherAssignment)
      }
      detailTone={otherAssignment ? 'warning' : tone}
      isHighlighted={assignment !== undefined}
      leading={records ? <Tile text={getInitials(records.scout)} /> : <Tile icon={UserStar} />}
      onPress={() => onPress(slot)}
    />
  );
});
