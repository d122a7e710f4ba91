import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StepScreen } from '@/components/layout/StepScreen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { listHiddenCompletions } from '@/domain/advancement/bulkCompletions';
import { useActiveRoster } from '@/hooks/useTroop';
import { getScoutOption, type BulkTarget } from './bulkTarget';
import type { BulkFlow } from './useBulkFlow';

export function ScoutsStep({ flow, target }: { flow: BulkFlow; target: BulkTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useActiveRoster();
  const hasSelection = useStore(flow.selection, (state) => state.selectedIds.size > 0);
  const hiddenCount = listHiddenCompletions(roster, target.items).length;
  return (
    <StepScreen
      header={flow.header}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextDate')}
          isDisabled={!hasSelection}
          onPress={flow.goToNextStep}
        />
      }
    >
      <ScoutPicker
        roster={roster}
        selection={flow.selection}
        getOption={(records) => getScoutOption(records, target)}
        header={
          <>
            <Callout title={target.title} message={target.prompt} />
            {hiddenCount > 0 && (
              <Button
                icon={EyeOff}
                label={t('bulk.hiddenCompletions.action', { count: hiddenCount })}
                onPress={() => navigation.navigate('HiddenCompletions', { items: target.items })}
              />
            )}
          </>
        }
      />
    </StepScreen>
  );
}
