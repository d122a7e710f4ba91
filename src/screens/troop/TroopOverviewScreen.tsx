import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { BrandMark } from '@/components/ui/Brand';
import { GROUP_DIMENSIONS } from '@/domain/scouts/scoutGroups';
import { useActiveScoutCount, useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { FamilyCards } from './FamilyCards';
import { TroopActions } from './TroopActions';
import { TroopChart } from './TroopChart';
import { TroopEmptyState } from './TroopEmptyState';
import { TroopNotices } from './TroopNotices';
import { TroopTotals } from './TroopTotals';

/** A phone with this many active scouts or fewer starts with a card for each. */
const MAX_FAMILY_SCOUT_COUNT = 3;

/** Reads no records itself, so a write renders only the sections that show them. */
export function TroopOverviewScreen() {
  const scoutCount = useActiveScoutCount();
  const title = useSettings().troopName || t('troop.title');
  const [isAtTop, setIsAtTop] = useState(true);
  if (scoutCount === 0)
    return (
      <Screen title={title} isTabRoot>
        <TroopEmptyState />
      </Screen>
    );
  return (
    <Screen title={title} isTabRoot titleIcon={<BrandMark size={26} />}>
      <ScrollBody onScroll={(offset) => setIsAtTop(offset <= 0)}>
        {scoutCount <= MAX_FAMILY_SCOUT_COUNT && <FamilyCards />}
        <TroopActions />
        <TroopNotices />
        {GROUP_DIMENSIONS.map((dimension) => (
          <TroopChart key={dimension} dimension={dimension} isAtTop={isAtTop} />
        ))}
        <TroopTotals />
      </ScrollBody>
    </Screen>
  );
}
