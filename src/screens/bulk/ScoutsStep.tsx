import EyeOff from 'lucide-react-native/icons/eye-off';
import { useStore } from 'zustand';
import { StepScreen } from '@/components/layout/StepScreen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { listHiddenCompletions } from '@/domain/advancement/bulkCompletions';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { formatTargetStatus, holdsAllItems, type BulkTarget } from './bulkTarget';
import type { BulkFlow } from './useBulkFlow';

export function ScoutsStep({ flow, target }: { flow: BulkFlow; target: BulkTarget }) {
  const createLink = useCreateFlowLink();
  const roster = useActiveRoster();
  const canContinue = useStore(flow.selection, ({ selectedIds }) =>
    roster.some((records) => selectedIds.has(records.scout.id) && !holdsAllItems(records, target)),
  );
  const hiddenCount = listHiddenCompletions(roster, target.items).length;
  return (
    <StepScreen
      header={{ ...flow.header, subtitle: target.title }}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextDate')}
          isDisabled={!canContinue}
          onPress={flow.goToNextStep}
        />
      }
    >
      <ScoutPicker
        roster={roster}
        selection={flow.selection}
        prompt={target.prompt}
        formatDetail={(records) => formatTargetStatus(records, target)}
        isScoutDisabled={(records) => holdsAllItems(records, target)}
        footer={
          hiddenCount > 0 && (
            <Button
              icon={EyeOff}
              label={t('bulk.hiddenCompletions.action', { count: hiddenCount })}
              onPress={createLink('HiddenCompletions', { items: target.items })}
            />
          )
        }
      />
    </StepScreen>
  );
}
