import { useState } from 'react';
import { useStore } from 'zustand';
import { REQUIREMENTS, type RankCode } from '@/catalogue';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { createSelectionStore } from '@/store/selectionStore';
import { createRequirementTarget } from './bulkTarget';
import { ConfirmStep } from './ConfirmStep';
import { RankStep } from './RankStep';
import { RequirementsStep } from './RequirementsStep';
import { ScoutsStep } from './ScoutsStep';
import { useBulkFlow } from './useBulkFlow';

/** The route parameters are initial choices. With `requirementId`, the flow starts at the scouts step. */
export function GroupAdvancementScreen({ route }: RouteProps<'GroupAdvancement'>) {
  const { requirementId, scoutIds, date } = route.params ?? {};
  const [rankCode, setRankCode] = useState<RankCode>('scout');
  const [requirementStore] = useState(() =>
    createSelectionStore(requirementId ? [requirementId] : []),
  );
  const { selectedIds, setSelected } = useStore(requirementStore);
  const flow = useBulkFlow({
    title: t('bulk.groupTitle'),
    steps: ['rank', 'requirements', 'scouts', 'confirm'],
    initialStep: requirementId ? 'scouts' : 'rank',
    initialScoutIds: scoutIds,
    initialDate: date,
    hasEditedItems: !requirementId && selectedIds.size > 0,
  });

  const requirements = REQUIREMENTS.filter(({ id }) => selectedIds.has(id));
  const stepProps = { flow, selectedRequirements: requirements, onSelectRank: setRankCode };
  if (flow.step === 'rank') return <RankStep {...stepProps} />;
  if (flow.step === 'requirements') {
    return (
      <RequirementsStep
        {...stepProps}
        rankCode={rankCode}
        onToggle={({ id }) => setSelected([id], !selectedIds.has(id))}
      />
    );
  }
  const Step = flow.step === 'scouts' ? ScoutsStep : ConfirmStep;
  return <Step flow={flow} target={createRequirementTarget(requirements)} />;
}
