import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { RadioChips } from '@/components/forms/RadioChips';
import { SearchField } from '@/components/forms/SearchField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { groupByStepDate, type AwardGroup } from '@/domain/awards/awardGroups';
import type { Award } from '@/domain/awards/awards';
import { findStepDate, isStepPending, STEP_NAMES, type StepName } from '@/domain/awards/awardSteps';
import { memoizeByReference } from '@/domain/memoize';
import { createSearchIndex, createSearchMatcher } from '@/domain/search';
import { formatRecipientName } from '@/formatting/awards';
import { formatDate } from '@/formatting/dates';
import { formatAwardName } from '@/formatting/records';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { AwardList, type AwardTabProps } from './AwardList';
import { AwardRow } from './AwardRow';
import { GroupHeading } from './GroupHeading';

interface DoneTabProps extends AwardTabProps {
  /** The step that `awards` have completed. */
  stepName: StepName;
  onChangeStep: (stepName: StepName) => void;
}

function formatRowTitle(award: Award): string {
  return joinDetails(formatRecipientName(award), formatAwardName(award));
}

const getSearchIndex = memoizeByReference((award: Award) =>
  createSearchIndex(formatRowTitle(award)),
);

function searchAwards(awards: readonly Award[], query: string): readonly Award[] {
  if (query === '') return awards;
  const matchesQuery = createSearchMatcher(query);
  return awards.filter((award) => matchesQuery(getSearchIndex(award)));
}

function renderAward(award: Award, selection: SelectionStore) {
  return (
    <AwardRow
      award={award}
      selection={selection}
      title={formatRowTitle(award)}
      titleVariant="body"
      detail={isStepPending(award, 'report') ? t('awards.report.noticeTitle') : undefined}
    />
  );
}

export function DoneTab({ awards, selection, stepName, onChangeStep }: DoneTabProps) {
  const [query, setQuery] = useState('');
  const matchingAwards = useMemo(() => searchAwards(awards, query), [awards, query]);
  const renderHeading = useCallback(
    (group: AwardGroup) => {
      const date = findStepDate(group.firstAward, stepName);
      return (
        <GroupHeading
          title={
            date
              ? t(`awards.done.dates.${stepName}`, { date: formatDate(date) })
              : t('awards.done.undated')
          }
          caption={t('awards.awardCount', { count: group.awards.length })}
        />
      );
    },
    [stepName],
  );
  return (
    <AwardList
      awards={matchingAwards}
      selection={selection}
      groups={useMemo(() => groupByStepDate(matchingAwards, stepName), [matchingAwards, stepName])}
      renderHeading={renderHeading}
      renderAward={renderAward}
      header={
        <>
          <RadioChips
            label={t('awards.done.stepLabel')}
            options={STEP_NAMES.map((value) => ({ value, label: t(`awards.done.steps.${value}`) }))}
            value={stepName}
            onChange={onChangeStep}
          />
          {awards.length > 0 && (
            <SearchField label={t('awards.done.search')} query={query} onChange={setQuery} />
          )}
        </>
      }
      emptyState={
        awards.length > 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('awards.done.noMatchTitle')}
            message={t('awards.done.noMatchMessage')}
          >
            <Button label={t('awards.done.showAll')} onPress={() => setQuery('')} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={CheckCheck}
            title={t(`awards.done.emptyTitles.${stepName}`)}
            message={t('awards.done.emptyMessage')}
          />
        )
      }
    />
  );
}
