import { useCallback, useState, type ReactElement } from 'react';
import { RowList } from '@/components/layout/RowList';
import { useRuleContext } from '@/hooks/useRuleContext';
import { listRanksTabRows, type IsExpandedByRankCode, type RanksTabRow } from './rankRows';
import { BackfillRow, RankHeaderRow, RequirementRow } from './RankSectionRows';
import { RankToolbar } from './RankToolbar';
import { RequirementSelection } from './RequirementSelection';
import { ScoutProfileSection } from './ScoutProfileSection';
import { ScoutReportLinks } from './ScoutReportLinks';
import { MIN_SUMMARY_HEIGHT, ScoutSummary } from './ScoutSummary';
import type { ScoutTabProps } from './tabProps';

export function RanksTab({
  records,
  isSelecting,
  onSelectingChange,
  onShowSheet,
  onAddBadge,
}: ScoutTabProps) {
  const ruleContext = useRuleContext();
  const [isExpandedByRankCode, setIsExpandedByRankCode] = useState<IsExpandedByRankCode>({});
  const [areCompletedHidden, setAreCompletedHidden] = useState(false);

  const renderRow = useCallback(
    (row: RanksTabRow): ReactElement => {
      switch (row.type) {
        case 'rankHeader': {
          const toggleRank = () =>
            setIsExpandedByRankCode((choices) => ({
              ...choices,
              [row.key]: row.state !== 'expanded',
            }));
          return <RankHeaderRow row={row} onPress={toggleRank} />;
        }
        case 'toolbar':
          return (
            <RankToolbar
              hasCompletions={row.hasCompletions}
              areCompletedHidden={row.areCompletedHidden}
              onToggleCompleted={() => setAreCompletedHidden(!row.areCompletedHidden)}
              onSelectSeveral={() => onSelectingChange(true)}
            />
          );
        case 'requirement': {
          const item = { type: 'requirement', id: row.requirement.id } as const;
          return (
            <RequirementRow row={row} onPress={() => onShowSheet({ type: 'completion', item })} />
          );
        }
        case 'backfill':
          return (
            <BackfillRow
              row={row}
              onPress={() => onShowSheet({ type: 'backfill', rank: row.rank })}
            />
          );
        case 'reportLinks':
          return <ScoutReportLinks scoutId={row.scoutId} hasLifeRank={row.hasLifeRank} />;
        case 'profile':
          return <ScoutProfileSection scout={row.scout} />;
      }
    },
    [onSelectingChange, onShowSheet],
  );

  if (isSelecting)
    return <RequirementSelection records={records} onClose={() => onSelectingChange(false)} />;
  return (
    <RowList
      rows={listRanksTabRows(records, ruleContext, isExpandedByRankCode, areCompletedHidden)}
      renderRow={renderRow}
      header={<ScoutSummary records={records} onAddBadge={onAddBadge} />}
      minHeaderHeight={MIN_SUMMARY_HEIGHT}
    />
  );
}
