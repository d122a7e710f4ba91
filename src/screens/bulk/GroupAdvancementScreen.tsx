import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getRank, getRankRequirements, getRequirement } from '@/catalogue';
import type { RouteProps } from '@/navigation/routes';
import { createSelectionStore } from '@/store/selectionStore';
import { createRequirementTarget } from './bulkTarget';
import { ConfirmStep } from './ConfirmStep';
import { RankStep } from './RankStep';
import { RequirementsStep } from './RequirementsStep';
import { ScoutsStep } from './ScoutsStep';
import { useBulkFlow } from './useBulkFlow';

/** With parameters, the flow starts at the scouts step with that requirement and those scouts selected. */
export function GroupAdvancementScreen({ route: { params } }: RouteProps<'GroupAdvancement'>) {
  const { t } = useTranslation();
  const flow = useBulkFlow({
    title: t('bulk.groupTitle'),
    steps: ['rank', 'requirements', 'scouts', 'confirm'],
    initialStep: params ? 'scouts' : 'rank',
    initialScoutIds: params?.scoutIds,
  });
  const [rank, setRank] = useState(
    params && getRank(getRequirement(params.requirementId).rankCode),
  );
  const [requirementStore] = useState(() => createSelectionStore(params && [params.requirementId]));
  const { selectedIds, setSelected } = useStore(requirementStore);

  if (flow.step === 'rank' || !rank) return <RankStep flow={flow} onSelect={setRank} />;

  const requirements = getRankRequirements(rank.code).filter(({ id }) => selectedIds.has(id));
  if (flow.step === 'requirements') {
    return (
      <RequirementsStep
        flow={flow}
        rank={rank}
        selectedRequirements={requirements}
        onToggle={({ id }) => setSelected([id], !selectedIds.has(id))}
      />
    );
  }
  const Step = flow.step === 'scouts' ? ScoutsStep : ConfirmStep;
  return <Step flow={flow} target={createRequirementTarget(rank, requirements)} />;
}
