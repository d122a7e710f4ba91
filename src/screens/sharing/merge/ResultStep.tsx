import Check from 'lucide-react-native/icons/check';
import Reply from 'lucide-react-native/icons/reply';
import { useMemo } from 'react';
import { ResultActions } from '@/components/history/ResultActions';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { DuplicatesRow } from '@/components/review/DuplicatesRow';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { groupBy } from '@/domain/arrays';
import {
  countAffectedScouts,
  countOperations,
  listAcceptedDifferences,
  listOwnerIds,
} from '@/domain/reconciliation/planReconciliation';
import type { Difference } from '@/domain/reconciliation/types';
import type { Troop } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { listReceivedScoutIds } from '@/domain/sharing/snapshotSource';
import { formatAdditions } from '@/formatting/additions';
import { formatOperationCounts, formatOwnerName } from '@/formatting/differences';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { ReviewResult } from '@/store/commitReview';

interface ResultStepProps {
  title: string;
  result: ReviewResult;
  onUndone: () => void;
  onDone: () => void;
}

/** One row for each owner: the roster in its order, then deleted scouts and the activities. */
function listResultRows(acceptedDifferences: readonly Difference[], troop: Troop) {
  const entriesByOwnerId = groupBy(
    acceptedDifferences.flatMap((difference) =>
      listOwnerIds(difference).map((ownerId) => ({ ownerId, difference })),
    ),
    ({ ownerId }) => ownerId,
  );
  const rosterIds = getFullRoster(troop).map(({ scout }) => scout.id);
  return [...new Set([...rosterIds, ...entriesByOwnerId.keys()])].flatMap((scoutId) => {
    const differences = entriesByOwnerId.get(scoutId)?.map(({ difference }) => difference);
    return differences ? { scoutId, differences } : [];
  });
}

export function ResultStep({
  title,
  result: { comparison, choices, entryId },
  onUndone,
  onDone,
}: ResultStepProps) {
  const createLink = useCreateFlowLink();
  const troop = useTroop();
  const { source, listedDifferences } = comparison;
  const { rows, scoutCount } = useMemo(() => {
    const acceptedDifferences = listAcceptedDifferences(comparison, choices);
    return {
      rows: listResultRows(acceptedDifferences, troop),
      scoutCount: countAffectedScouts(acceptedDifferences),
    };
  }, [comparison, choices, troop]);
  const isUnchanged = listedDifferences.length === 0;
  const heading = isUnchanged ? t('sharing.result.unchangedTitle') : t('sharing.result.title');
  useAnnouncement(heading);

  return (
    <Screen
      title={title}
      footer={<ResultActions entryId={entryId} onUndone={onUndone} onDone={onDone} />}
    >
      <PanelList
        header={
          <Panel>
            <MenuRow
              icon={Check}
              iconTone="accent"
              titleTone="accent"
              title={heading}
              detail={
                isUnchanged
                  ? t('sharing.result.unchangedMessage')
                  : t('sharing.result.message', { count: scoutCount })
              }
            />
            <DuplicatesRow isOptional />
            {source.type === 'share' && (
              <MenuRow
                icon={Reply}
                title={t('sharing.result.shareBack')}
                detail={t('sharing.result.shareBackDetail')}
                onPress={createLink('ShareBack', {
                  scoutIds: listReceivedScoutIds(source, troop),
                })}
              />
            )}
          </Panel>
        }
        sections={[{ key: 'changes', title: t('sharing.result.changedSection'), data: rows }]}
        getRowKey={({ scoutId }) => scoutId ?? 'activities'}
        renderRow={({ scoutId, differences }) => (
          <ListRow
            title={formatOwnerName(scoutId, comparison)}
            detail={
              scoutId === null || comparison.troop.recordsByScoutId.has(scoutId)
                ? formatOperationCounts(countOperations(differences))
                : formatAdditions(differences, comparison, choices)
            }
          />
        )}
      />
    </Screen>
  );
}
