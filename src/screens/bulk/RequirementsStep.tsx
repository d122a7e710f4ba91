import { StyleSheet, View } from 'react-native';
import { getRank, getRankRequirements, RANKS, type RankCode, type Requirement } from '@/catalogue';
import { RadioChips } from '@/components/forms/RadioChips';
import { PanelList } from '@/components/layout/PanelList';
import { StepScreen } from '@/components/layout/StepScreen';
import { RequirementCheckboxRow } from '@/components/scouts/RequirementCheckboxRow';
import { Button } from '@/components/ui/Button';
import { formatRequirementNames } from '@/formatting/advancement';
import { t } from '@/i18n';
import { SIZES, SPACING } from '@/theme';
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
      <PanelList
        key={rankCode}
        minHeaderHeight={SIZES.touchTarget}
        sections={[
          {
            key: rankCode,
            title: getRank(rankCode).title,
            caption: t('bulk.chooseRequirements'),
            data: getRankRequirements(rankCode),
          },
        ]}
        getRowKey={({ id }) => id}
        renderRow={(requirement) => {
          const isSelected = selectedRequirements.includes(requirement);
          return (
            <RequirementCheckboxRow
              requirement={requirement}
              isChecked={isSelected}
              isHighlighted={isSelected}
              onPress={() => onToggle(requirement)}
            />
          );
        }}
      />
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
