import { useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { getFullRoster } from '@/domain/scouts/roster';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { createSelectionStore } from '@/store/selectionStore';

export function DuplicatePickerScreen() {
  const createLink = useCreateFlowLink();
  const roster = getFullRoster(useTroop());
  const [selection] = useState(() => createSelectionStore());
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  const [firstId = '', secondId = ''] = selectedIds;
  return (
    <Screen
      title={t('duplicates.chooseScouts')}
      footer={
        <Button
          variant="primary"
          label={t('duplicates.next')}
          isDisabled={selectedIds.size !== 2}
          onPress={createLink('MergeDuplicates', {
            collectionName: 'scouts',
            ids: [firstId, secondId],
          })}
        />
      }
    >
      <ScoutPicker roster={roster} selection={selection} prompt={t('duplicates.prompt')} />
    </Screen>
  );
}
