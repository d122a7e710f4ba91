import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { getFullRoster } from '@/domain/scouts/roster';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { createSelectionStore } from '@/store/selectionStore';

export function DuplicatePickerScreen() {
  const navigation = useNavigation();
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
          onPress={() =>
            navigation.navigate('MergeDuplicates', {
              collectionName: 'scouts',
              ids: [firstId, secondId],
            })
          }
        />
      }
    >
      <ScoutPicker roster={roster} selection={selection} prompt={t('duplicates.prompt')} />
    </Screen>
  );
}
