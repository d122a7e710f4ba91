import Merge from 'lucide-react-native/icons/merge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PanelCell } from '@/components/ui/Panel';
import { planDuplicateTermMerge } from '@/domain/reconciliation/duplicateSources';
import {
  planSuggestionDismissal,
  type DuplicateSuggestion,
} from '@/domain/reconciliation/duplicateSuggestions';
import type { Troop } from '@/domain/records/troop';
import { formatRecordName } from '@/formatting/records';
import { useCommit } from '@/hooks/useCommit';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { CANDIDATE_ROW_BY_COLLECTION, TermCandidateRow } from './CandidateRows';

export function SuggestionRows({
  troop,
  suggestion,
}: {
  troop: Troop;
  suggestion: DuplicateSuggestion;
}) {
  const createLink = useCreateFlowLink();
  const { commitPlan } = useCommit();
  const { collectionName, rows } = suggestion;

  const mergeDuplicates =
    collectionName !== 'positionTerms'
      ? createLink('MergeDuplicates', { collectionName, ids: [rows[0].id, rows[1].id] })
      : () =>
          commitPlan(
            (_troop, { now }) => planDuplicateTermMerge(rows, now),
            () =>
              t('duplicates.done', {
                name: formatRecordName(collectionName, rows[0], troop.activityById),
              }),
          );

  function renderCandidates() {
    if (collectionName === 'positionTerms')
      return rows.map((term) => <TermCandidateRow key={term.id} troop={troop} term={term} />);
    const CandidateRow = CANDIDATE_ROW_BY_COLLECTION[collectionName];
    return rows.map(({ id }) => <CandidateRow key={id} troop={troop} id={id} />);
  }

  return (
    <>
      {renderCandidates()}
      <PanelCell>
        <ButtonRow>
          <Button
            label={t('duplicates.dismiss')}
            onPress={() =>
              commitPlan(
                () => planSuggestionDismissal(suggestion),
                () => t('duplicates.dismissed'),
              )
            }
          />
          <Button
            variant="primary"
            icon={Merge}
            label={t('duplicates.combine')}
            onPress={mergeDuplicates}
          />
        </ButtonRow>
      </PanelCell>
    </>
  );
}
