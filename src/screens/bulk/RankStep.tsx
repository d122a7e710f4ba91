import { useTranslation } from 'react-i18next';
import { getRankRequirements, RANKS, type Rank } from '@/catalogue';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { StepScreen } from '@/components/layout/StepScreen';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { Callout } from '@/components/ui/Callout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import type { BulkFlow } from './useBulkFlow';

export function RankStep({ flow, onSelect }: { flow: BulkFlow; onSelect: (rank: Rank) => void }) {
  const { t } = useTranslation();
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
              onPress={() => {
                onSelect(rank);
                flow.goToNextStep();
              }}
            />
          ))}
        </Panel>
      </ScrollBody>
    </StepScreen>
  );
}
