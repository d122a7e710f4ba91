import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRank, getRankRequirements, RANKS, type RankCode, type Requirement } from '@/catalogue';
import { RadioChips } from '@/components/forms/RadioChips';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StepScreen } from '@/components/layout/StepScreen';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { formatRequirementNames } from '@/formatting/advancement';
import { SPACING } from '@/theme';
import type { RankStepProps } from './RankStep';

interface RequirementsStepProps extends RankStepProps {
  rankCode: RankCode;
  onToggle: (requirement: Requirement) => void;
}

const RANK_OPTIONS = RANKS.map(({ code, title }) => ({ value: code, label: title }));

export function RequirementsStep({
  flow,
  rankCode,
  selectedRequirements,
  onSelectRank,
  onToggle,
}: RequirementsStepProps) {
  const { t } = useTranslation();
  const subtitle = formatRequirementNames(selectedRequirements) || t('bulk.noRequirements');
  return (
    <StepScreen
      header={{ ...flow.header, subtitle }}
      footer={
        <Button
          variant="primary"
          label={t('bulk.nextScouts')}
          isDisabled={selectedRequirements.length === 0}
          onPress={flow.goToNextStep}
        />
      }
    >
      <View style={styles.ranks}>
        <RadioChips
          isScrollable
          label={t('troop.filters.dimensions.rank')}
          options={RANK_OPTIONS}
          value={rankCode}
          onChange={onSelectRank}
        />
      </View>
      <ScrollBody key={rankCode}>
        <Section title={getRank(rankCode).title} caption={t('bulk.chooseRequirements')}>
          <Panel>
            {getRankRequirements(rankCode).map((requirement) => {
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
        </Section>
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  ranks: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.row,
    paddingBottom: SPACING.small,
  },
});
