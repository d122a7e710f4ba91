import { useState, type ReactElement } from 'react';
import { getRankRequirements, RANKS, type Rank, type RankCode } from '@/catalogue';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { getRankProgress, isRankHidden } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { BackfillRow, RankHeaderRow } from './RankSectionRows';
import { RequirementRow } from './RequirementRow';
import { ScoutProfileSection } from './ScoutProfileSection';

/** Returns the list rows of the Ranks tab: the next rank, then earned ranks, then locked ranks. */
export function useRankRows(
  records: ScoutRecords,
  onSelectItem: (item: AdvancementItem) => void,
  onBackfill: (rank: Rank) => void,
): ReactElement[] {
  const [isExpandedByRankCode, setIsExpandedByRankCode] = useState<
    Partial<Record<RankCode, boolean>>
  >({});
  const progress = getRankProgress(records);
  const lockedRanks = RANKS.filter((rank) => isRankHidden(progress, rank.code));
  const unlockedRanks = RANKS.filter((rank) => !lockedRanks.includes(rank)).reverse();

  function renderRankSection(rank: Rank, index: number): ReactElement[] {
    const isExpanded =
      !lockedRanks.includes(rank) &&
      (isExpandedByRankCode[rank.code] ?? rank === progress.nextRank);
    const headerRow = (
      <RankHeaderRow
        key={rank.code}
        rank={rank}
        progress={progress}
        isFirst={index === 0}
        isExpanded={isExpanded}
        onToggle={() =>
          setIsExpandedByRankCode({ ...isExpandedByRankCode, [rank.code]: !isExpanded })
        }
      />
    );
    if (!isExpanded) return [headerRow];
    return [
      headerRow,
      ...getRankRequirements(rank.code).map((requirement) => (
        <RequirementRow
          key={requirement.id}
          requirement={requirement}
          completedOn={progress.completionByRequirementId.get(requirement.id)?.completedOn}
          onPress={onSelectItem}
        />
      )),
      <BackfillRow
        key={`${rank.code}.backfill`}
        records={records}
        rank={rank}
        onPress={() => onBackfill(rank)}
      />,
    ];
  }

  return [
    ...[...unlockedRanks, ...lockedRanks].flatMap(renderRankSection),
    <ScoutProfileSection key="profile" scout={records.scout} />,
  ];
}
