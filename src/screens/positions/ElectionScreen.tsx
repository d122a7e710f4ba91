import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@/catalogue';
import { DateField } from '@/components/forms/DateField';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import {
  createVacantSlot,
  listPositionSlots,
  type PositionSlot,
  type SlotAssignment,
} from '@/domain/activities/elections';
import type { ScoutRecords } from '@/domain/records/troop';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { ElectionFooter } from './ElectionFooter';
import { ElectionRow } from './ElectionRow';
import { PositionSheet } from './PositionSheet';
import { SuccessorStep } from './SuccessorStep';

const MIN_HEADER_HEIGHT = 150;

export function ElectionScreen() {
  // Captured at opening, so that the rows do not change while the saved screen closes.
  const [roster] = useState(useActiveRoster());
  const [date, setDate] = useState(useToday());
  const [assignments, setAssignments] = useState<readonly SlotAssignment[]>([]);
  const [addedSlots, setAddedSlots] = useState<readonly PositionSlot[]>([]);
  const [editedSlot, setEditedSlot] = useState<PositionSlot | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { closeScreen } = useDiscardGuard(
    assignments.length > 0,
    editedSlot ? () => setEditedSlot(null) : undefined,
  );

  /** An undefined `successor` removes the assignment of `slot`. */
  function assignSlot(slot: PositionSlot, successor: ScoutRecords | null | undefined) {
    const others = assignments.filter((assignment) => assignment.slot !== slot);
    setAssignments(successor === undefined ? others : [...others, { slot, successor }]);
    setEditedSlot(null);
  }

  function addSlot(position: Position) {
    const slot = { ...createVacantSlot(position), key: `added:${addedSlots.length}` };
    setAddedSlots([...addedSlots, slot]);
    setEditedSlot(slot);
  }

  // SuccessorStep covers the list instead of replacing it, which keeps the list's scroll offset.
  return (
    <>
      <View aria-hidden={editedSlot !== null} style={StyleSheet.absoluteFill}>
        <Screen
          title={t('positions.election.title')}
          footer={<ElectionFooter assignments={assignments} date={date} onSaved={closeScreen} />}
        >
          <PanelList
            minHeaderHeight={MIN_HEADER_HEIGHT}
            header={
              <DateField
                label={t('positions.election.date')}
                hint={t('positions.election.dateHint')}
                value={date}
                onChange={setDate}
              />
            }
            sections={[
              {
                key: 'slots',
                title: t('positions.election.prompt'),
                data: [...listPositionSlots(roster), ...addedSlots],
              },
            ]}
            getRowKey={({ key }) => key}
            renderRow={(slot) => (
              <ElectionRow slot={slot} assignments={assignments} onPress={setEditedSlot} />
            )}
            footer={
              <Button
                icon={Plus}
                label={t('positions.election.addSlot')}
                onPress={() => setIsSheetOpen(true)}
              />
            }
          />
        </Screen>
      </View>
      {editedSlot && (
        <SuccessorStep
          roster={roster}
          slot={editedSlot}
          isAssigned={assignments.some(({ slot }) => slot === editedSlot)}
          onAssign={(successor) => assignSlot(editedSlot, successor)}
        />
      )}
      {isSheetOpen && <PositionSheet onSelect={addSlot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
