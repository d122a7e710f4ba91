import Archive from 'lucide-react-native/icons/archive';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { createSelectionStore } from '@/store/selectionStore';
import { ArchiveScoutsSheet } from './ArchiveScoutsSheet';
import { MoveScoutsStep } from './MoveScoutsStep';

/** Moves several scouts to a patrol, or archives them. */
export function SelectScoutsScreen() {
  const roster = useActiveRoster();
  const [selection] = useState(() => createSelectionStore());
  const [isMoving, setIsMoving] = useState(false);
  const [isArchiving, setIsArchiving] = useState(false);
  const scouts = useSelectedScouts(roster, selection);
  const { closeScreen } = useDiscardGuard(
    scouts.length > 0,
    isMoving ? () => setIsMoving(false) : undefined,
  );

  if (isMoving) return <MoveScoutsStep scouts={scouts} onMoved={closeScreen} />;
  return (
    <Screen
      title={t('scouts.selection.title')}
      footer={
        <ButtonRow isProportional>
          <Button
            icon={Archive}
            label={t('scouts.selection.archive')}
            isDisabled={scouts.length === 0}
            onPress={() => setIsArchiving(true)}
          />
          <Button
            variant="primary"
            icon={ArrowRightLeft}
            label={t('scouts.selection.move')}
            isDisabled={scouts.length === 0}
            onPress={() => setIsMoving(true)}
          />
        </ButtonRow>
      }
    >
      <ScoutPicker roster={roster} selection={selection} />
      {isArchiving && (
        <ArchiveScoutsSheet
          scouts={scouts}
          onArchived={closeScreen}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </Screen>
  );
}
