import { useTranslation } from 'react-i18next';
import { getRankRequirements, type Rank, type Requirement } from '@/catalogue';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Panel } from '@/components/Panel';
import { RequirementCheckboxRow } from '@/components/RequirementCheckboxRow';
import { ScrollBody } from '@/components/ScrollBody';
import { StepScreen } from '@/components/StepScreen';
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
