import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { findRootOmission, isAccepted } from '@/domain/reconciliation/planReconciliation';
import { getChoice } from '@/domain/reconciliation/resolveRecord';
import type { Choice, Difference } from '@/domain/reconciliation/types';
import { getCollection } from '@/domain/records/collections';
import { formatAdditions } from '@/formatting/additions';
import {
  formatChoice,
  formatDifferenceTitle,
  formatExplanation,
  formatSide,
  formatSubject,
} from '@/formatting/differences';
import { joinDetails } from '@/formatting/text';
import type { Review } from '@/hooks/useReview';
import { t } from '@/i18n';
import { createStyleHook, layoutStyles } from '@/theme';
import { CheckboxRow } from '../forms/Checkbox';
import { ChoiceCards } from '../forms/ChoiceCards';
import { IconButton } from '../ui/IconButton';
import type { AdditionGroup } from './reviewRows';

interface DifferenceRowProps {
  difference: Difference;
  review: Review;
}

export function QuestionRow({
  difference,
  review: { comparison, choices, setChoice },
}: DifferenceRowProps) {
  const values: Choice[] =
    difference.defaultChoice === 'both' ? ['local', 'incoming', 'both'] : ['local', 'incoming'];
  return (
    <ChoiceCards
      title={formatDifferenceTitle(difference, comparison)}
      message={formatExplanation(difference, comparison, choices)}
      options={values.map((value) => ({
        value,
        overline: value === 'both' ? t('review.sides.both') : formatSide(value, comparison.source),
        ...formatChoice(difference, value),
      }))}
      value={getChoice(difference, choices)}
      onChange={(choice) => setChoice([difference], choice)}
    />
  );
}

export function AdditionRow({
  difference,
  review: { comparison, choices, setChoice },
}: DifferenceRowProps) {
  const styles = useStyles();
  const { pair, fieldName } = difference;
  const omission = findRootOmission(difference, comparison, choices);
  const isChecked = isAccepted(difference, comparison, choices);
  const hasValue =
    fieldName !== 'deleted' || getCollection(pair.collectionName).dateField !== undefined;
  const value = hasValue ? formatChoice(difference, 'incoming') : undefined;
  return (
    <View style={styles.member}>
      <CheckboxRow
        title={formatSubject(difference, comparison) || t('review.newScout')}
        titleVariant="body"
        detail={joinDetails(value?.title, value?.detail)}
        isChecked={isChecked}
        isHighlighted={false}
        isDisabled={omission !== undefined && omission !== difference}
        onPress={() => setChoice([difference], isChecked ? 'local' : null)}
      />
    </View>
  );
}

interface AdditionGroupRowProps {
  group: AdditionGroup;
  review: Review;
  isExpanded: boolean;
  onToggle: () => void;
}

export function AdditionGroupRow({
  group: { title, differences },
  review: { comparison, choices, setChoice },
  isExpanded,
  onToggle,
}: AdditionGroupRowProps) {
  const styles = useStyles();
  const acceptedDifferences = differences.filter((difference) =>
    isAccepted(difference, comparison, choices),
  );
  const isChecked = acceptedDifferences.length > 0;
  return (
    <View style={styles.group}>
      <View style={layoutStyles.fill}>
        <CheckboxRow
          title={title}
          detail={formatAdditions(
            isChecked ? acceptedDifferences : differences,
            comparison,
            choices,
          )}
          isChecked={isChecked}
          isHighlighted={false}
          onPress={() => setChoice(differences, isChecked ? 'local' : null)}
        />
      </View>
      <IconButton
        label={t(isExpanded ? 'review.hideDetails' : 'review.showDetails', { name: title })}
        icon={isExpanded ? ChevronUp : ChevronDown}
        tone="secondary"
        onPress={onToggle}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  group: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.surface },
  member: { paddingLeft: 20, backgroundColor: palette.surface },
}));
