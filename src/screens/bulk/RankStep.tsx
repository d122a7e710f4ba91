import { getRankRequirements, RANKS, type RankCode, type Requirement } from '@/catalogue';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StepScreen } from '@/components/layout/StepScreen';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { t } from '@/i18n';
import type { BulkFlow } from './useBulkFlow';

export interface RankStepProps {
  flow: BulkFlow;
  /** The selection across all ranks. */
  selectedRequirements: readonly Requirement[];
  onSelectRank: (rankCode: RankCode) => void;
}

export function RankStep({ flow, selectedRequirements, onSelectRank }: RankStepProps) {
  function formatSelectedCount(code: RankCode) {
    const count = selectedRequirements.filter(({ rankCode }) => rankCode === code).length;
    return count > 0 ? t('common.selection.selectedCount', { count }) : undefined;
  }

  return (
    <StepScreen header={flow.header}>
      <ScrollBody>
        <Callout title={t('bulk.chooseRank')} message={t('bulk.chooseRankHint')} />
        <Panel>
          {RANKS.map((rank) => (
            <MenuRow
              key={rank.code}
              icon={ICON_BY_RANK_CODE[rank.code]}
              iconTone="accent"
              title={rank.title}
              detail={t('bulk.requirementCount', { count: getRankRequirements(rank.code).length })}
              value={formatSelectedCount(rank.code)}
              onPress={() => {
                onSelectRank(rank.code);
                flow.goToNextStep();
              }}
            />
          ))}
        </Panel>
      </ScrollBody>
    </StepScreen>
  );
}
