import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReviewScreen } from '@/components/review/ReviewScreen';
import { Callout } from '@/components/ui/Callout';
import { Panel } from '@/components/ui/Panel';
import { useTroopStore } from '@/context/contexts';
import { compareRecords } from '@/domain/reconciliation/compareRecords';
import {
  createDuplicateActivitySource,
  createDuplicateScoutSource,
  sortIdPair,
} from '@/domain/reconciliation/duplicateSources';
import type { Choices, Comparison } from '@/domain/reconciliation/types';
import { useClock } from '@/hooks/useClock';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { planReviewedWrite } from '@/store/commitReview';
import { CANDIDATE_ROW_BY_COLLECTION } from './CandidateRows';

const SOURCE_FACTORY_BY_COLLECTION = {
  scouts: createDuplicateScoutSource,
  activities: createDuplicateActivitySource,
};

const MIN_HEADER_HEIGHT = 260;

export function MergeDuplicatesScreen({ route }: RouteProps<'MergeDuplicates'>) {
  const { collectionName, ids } = route.params;
  const navigation = useNavigation();
  const troopStore = useTroopStore();
  const readClock = useClock();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const [initialComparison] = useState(() => {
    const { troop } = troopStore.getState();
    const clock = readClock();
    return compareRecords(
      troop,
      SOURCE_FACTORY_BY_COLLECTION[collectionName](troop, ids, clock.now),
      clock,
    );
  });
  const { troop, source } = initialComparison;
  const [canonicalId, duplicateId] = sortIdPair(ids);
  const CandidateRow = CANDIDATE_ROW_BY_COLLECTION[collectionName];

  async function mergeDuplicates(comparison: Comparison, choices: Choices) {
    const plan = await commitPlan(
      (latestTroop) => planReviewedWrite(latestTroop, comparison, choices),
      () => t('duplicates.done', { name: source.name }),
    );
    if (plan) navigation.navigate('Duplicates', undefined, { pop: true });
  }

  return (
    <ReviewScreen
      comparison={initialComparison}
      subtitle={t('duplicates.title')}
      commitLabel={t('duplicates.combine')}
      progressFraction={isSaving ? 1 : null}
      minHeaderHeight={MIN_HEADER_HEIGHT}
      header={
        <>
          <Panel>
            <CandidateRow troop={troop} id={canonicalId} label={t('review.sides.canonical')} />
            <CandidateRow troop={troop} id={duplicateId} label={t('review.sides.duplicate')} />
          </Panel>
          <Callout message={t('duplicates.notice')} />
        </>
      }
      onCommit={mergeDuplicates}
    />
  );
}
