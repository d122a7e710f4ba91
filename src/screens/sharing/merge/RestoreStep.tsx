import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { createScoutRecords } from '@/domain/records/troop';
import { formatInstantDate } from '@/formatting/dates';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { createSelectionStore } from '@/store/selectionStore';
import { MergeStepScreen, type ChoiceStepProps } from './MergeStepScreen';

export function RestoreStep({
  status,
  comparison: { restorableScouts },
  onSubmit,
}: ChoiceStepProps) {
  const { t } = useTranslation();
  const [selection] = useState(() => createSelectionStore());
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  // A row shows the snapshot's profile with the tombstone's id and time of deletion.
  const roster = useMemo(
    () =>
      restorableScouts.map(({ record, tombstone: { id, updatedAt } }) =>
        createScoutRecords({ ...record, id, updatedAt }),
      ),
    [restorableScouts],
  );
  useAnnouncement(t('sharing.restore.title'));
  return (
    <MergeStepScreen
      status={status}
      secondaryButton={
        <Button
          label={t('sharing.restore.skip')}
          onPress={() => onSubmit({ restoredScoutIds: new Set() })}
        />
      }
      primaryButton={
        <Button
          variant="primary"
          label={t('sharing.restore.action')}
          isDisabled={selectedIds.size === 0}
          onPress={() => onSubmit({ restoredScoutIds: selectedIds })}
        />
      }
    >
      <ScoutPicker
        roster={roster}
        selection={selection}
        formatDetail={({ scout }) =>
          t('sharing.restore.deletedOn', { date: formatInstantDate(scout.updatedAt) })
        }
        header={
          <Callout title={t('sharing.restore.title')} message={t('sharing.restore.message')} />
        }
      />
    </MergeStepScreen>
  );
}
