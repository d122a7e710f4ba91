import { useTranslation } from 'react-i18next';
import { getRankRequirements, type Rank, type Requirement } from '@/catalogue';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StepScreen } from '@/components/layout/StepScreen';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Panel } from '@/components/ui/Panel';
import type { BulkFlow } from './useBulkFlow';

interface RequirementsStepProps {
  flow: BulkFlow;
  rank: Rank;
  selectedRequirements: readonly Requirement[];
  onToggle: (requirement: Requirement) => void;
}

export function RequirementsStep({
  flow,
  rank,
  selectedRequirements,
  onToggle,
}: RequirementsStepProps) {
  const { t } = useTranslation();
  return (
    <StepScreen
      header={flow.header}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextScouts')}
          isDisabled={selectedRequirements.length === 0}
          onPress={flow.goToNextStep}
        />
      }
    >
      <ScrollBody>
        <Callout title={rank.title} message={t('bulk.chooseRequirements')} />
        <Panel>
          {getRankRequirements(rank.code).map((requirement) => {
            const isSelected = selectedRequirements.includes(requirement);
            return (
              <RequirementCheckboxRow
                key={requirement.id}
                requirement={requirement}
                isChecked={isSelected}
                isHighlighted={isSelected}
                onPress={() => onToggle(requirement)}
              />
            );
          })}
        </Panel>
      </ScrollBody>
    </StepScreen>
  );
}
