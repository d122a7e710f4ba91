import { useState, type ReactElement } from 'react';
import {
  getRankRequirements,
  RANKS,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { getRankProgress, isRankHidden } from '@/domain/advancement/rankProgress';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatHint } from '@/formatting/eligibility';
import { useRuleContext } from '@/hooks/useRuleContext';
import { EaglePathLink } from './EaglePathLink';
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
  const ruleContext = useRuleContext();
  const progress = getRankProgress(records);
  const lockedRanks = RANKS.filter((rank) => isRankHidden(progress, rank.code));
  const unlockedRanks = RANKS.filter((rank) => !lockedRanks.includes(rank)).reverse();

  function renderRequirementRow(requirement: Requirement): ReactElement {
    const completedOn = progress.completionByRequirementId.get(requirement.id)?.completedOn;
    const hint = completedOn ? null : findRequirementHint(records, requirement, ruleContext);
    return (
      <RequirementRow
        key={requirement.id}
        requirement={requirement}
        completedOn={completedOn}
        hintText={formatHint(hint)}
        isHintMet={hint?.isMet ?? false}
        onPress={onSelectItem}
      />
    );
  }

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
      ...getRankRequirements(rank.code).map(renderRequirementRow),
      <BackfillRow
        key={`${rank.code}.backfill`}
        records={records}
        rank={rank}
        onPress={() => onBackfill(rank)}
      />,
    ];
  }

  const [firstSection = [], ...otherSections] = [...unlockedRanks, ...lockedRanks].map(
    renderRankSection,
  );
  return [
    ...firstSection,
    <EaglePathLink key="eaglePath" scoutId={records.scout.id} />,
    ...otherSections.flat(),
    <ScoutProfileSection key="profile" scout={records.scout} />,
  ];
}
