import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { BrandMark } from '@/components/ui/Brand';
import { GROUP_DIMENSIONS } from '@/domain/scouts/scoutGroups';
import { useActiveRoster, useSettings } from '@/hooks/useTroop';
import { TroopActions } from './TroopActions';
import { TroopChart } from './TroopChart';
import { TroopEmptyState } from './TroopEmptyState';
import { TroopNotices } from './TroopNotices';
import { TroopTotals } from './TroopTotals';

export function TroopOverviewScreen() {
  const { t } = useTranslation();
  const roster = useActiveRoster();
  const title = useSettings().troopName || t('troop.title');
  if (roster.length === 0)
    return (
      <Screen title={title} isTabRoot>
        <TroopEmptyState />
      </Screen>
    );
  return (
    <Screen title={title} isTabRoot titleIcon={<BrandMark size={26} />}>
      <ScrollBody>
        <TroopActions />
        <TroopNotices roster={roster} />
        {GROUP_DIMENSIONS.map((dimension) => (
          <TroopChart key={dimension} roster={roster} dimension={dimension} />
        ))}
        <TroopTotals roster={roster} />
      </ScrollBody>
    </Screen>
  );
}
