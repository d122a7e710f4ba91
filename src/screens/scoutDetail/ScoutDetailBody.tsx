import { startTransition, useCallback, useMemo, useRef, useState } from 'react';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { ScoutRecords } from '@/domain/records/troop';
import { prependAction, useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { ActivityTab } from './ActivityTab';
import { BadgesTab } from './BadgesTab';
import { RankEarnedSheet } from './RankEarnedSheet';
import { RanksTab } from './RanksTab';
import { ScoutSheets, type ScoutSheet, type ScoutSheetsHandle } from './ScoutSheets';
import { useEarnedRank } from './useEarnedRank';

const TAB_NAMES = ['ranks', 'badges', 'activity'] as const;
const TABS = TAB_NAMES.map((value) => ({ value, label: t(`scoutDetail.tabs.${value}`) }));
const TAB_BY_NAME = { ranks: RanksTab, badges: BadgesTab, activity: ActivityTab };

/** The pinned tabs, the list of the selected tab and the sheets. */
export function ScoutDetailBody({ records }: { records: ScoutRecords }) {
  const createLink = useCreateLink();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('ranks');
  const [isSelecting, setIsSelecting] = useState(false);
  const sheetsRef = useRef<ScoutSheetsHandle>(null);
  const scoutId = records.scout.id;
  const { earnedRank, clearEarnedRank } = useEarnedRank(scoutId);

  const showSheet = useCallback((sheet: ScoutSheet) => sheetsRef.current?.showSheet(sheet), []);
  const showBadgePicker = useMemo(() => {
    // The picker covers this tab, so it need not wait for the grid.
    const showBadgesTab = () => startTransition(() => setTabName('badges'));
    return prependAction(showBadgesTab, createLink('BadgePicker', { scoutId }));
  }, [createLink, scoutId]);

  const Tab = TAB_BY_NAME[tabName];
  return (
    <>
      {/* Another tab would discard the selection. */}
      {!isSelecting && <UnderlineTabs tabs={TABS} value={tabName} onChange={setTabName} />}
      <Tab
        // A change of rank reorders the list, so it starts again at the top.
        key={getRankProgress(records).awards.length}
        records={records}
        isSelecting={isSelecting}
        onSelectingChange={setIsSelecting}
        onShowSheet={showSheet}
        onAddBadge={showBadgePicker}
      />
      <ScoutSheets ref={sheetsRef} scoutId={scoutId} />
      {earnedRank && <RankEarnedSheet {...earnedRank} onClose={clearEarnedRank} />}
    </>
  );
}
