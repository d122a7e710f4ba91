import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { SearchField } from '@/components/forms/SearchField';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { useToday, useTroopStore } from '@/context/contexts';
import { hasHiddenCompletions } from '@/domain/history/hiddenCompletions';
import { canRedate, findGroupCompletion, type GroupCompletion } from '@/domain/history/redate';
import { HISTORY_DAY_COUNT, type HistoryEntry } from '@/domain/history/types';
import { findCanonicalScout } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { searchRoster } from '@/domain/scouts/roster';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { useHistory, useScoutRecords, useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { HistoryRow } from './HistoryRow';
import { filterByScouts, groupByDate } from './historySections';
import { RedateSheet } from './RedateSheet';

const getEntryKey = ({ id }: HistoryEntry) => String(id);

/** Lists the writes of the scout with `scoutId`, or of the whole troop when the route has no parameters. */
export function HistoryScreen({ route }: RouteProps<'History'>) {
  const troopStore = useTroopStore();
  const troop = useTroop();
  const history = useHistory();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const records = useScoutRecords(route.params?.scoutId);
  const { showDialog, showToast } = useFeedback();
  const { runAction } = useAsyncAction();
  const [query, setQuery] = useState('');
  const [redate, setRedate] = useState<{ title: string; group: GroupCompletion } | null>(null);
  if (route.params && !records) return <MissingScoutScreen title={t('history.title')} />;

  const isSearching = query.trim() !== '';
  const searchedScouts = isSearching
    ? searchRoster([...troop.recordsByScoutId.values()], query)
    : null;
  const scouts = records ? [records] : searchedScouts;
  const hasTroopControls = !records && history.length > 0;

  async function clearHistory() {
    const isConfirmed = await showDialog({
      title: t('history.clear.title'),
      message: t('history.clear.message'),
      confirmLabel: t('history.clear.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await troopStore.getState().clearHistory();
    setQuery('');
    showToast({ message: t('history.clear.done') });
  }

  const startRedate = (entry: HistoryEntry, title: string) =>
    runAction(async () => {
      const reversal = await troopStore.getState().readReversal(entry.id);
      const group = findGroupCompletion(troop, { entry, reversal });
      if (group) setRedate({ title, group });
      else
        await showDialog({
          title: t('history.redate.emptyTitle'),
          message: t('history.redate.emptyMessage'),
        });
    });

  function renderRow(entry: HistoryEntry) {
    const [scoutId = '', otherScoutId] = entry.scoutIds;
    const subject = records ?? (otherScoutId ? undefined : findCanonicalScout(troop, scoutId));
    // The sheet shows a date, which a scout's own History must not reveal for a hidden completion.
    const isRedatable = canRedate(entry) && !hasHiddenCompletions(entry, records);
    return (
      <HistoryRow
        entry={entry}
        troop={troop}
        subject={subject}
        isCompact={isCompact}
        onRedate={isRedatable ? startRedate : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('history.title')}
      subtitle={records && getDisplayName(records.scout)}
      actions={
        hasTroopControls && (
          <TextButton
            isInHeader
            label={t('history.clear.action')}
            onPress={() => runAction(clearHistory)}
          />
        )
      }
    >
      <PanelList
        header={
          hasTroopControls && (
            <SearchField label={t('history.search')} query={query} onChange={setQuery} />
          )
        }
        sections={groupByDate(scouts ? filterByScouts(history, troop, scouts) : history, today)}
        getRowKey={getEntryKey}
        renderRow={renderRow}
        emptyState={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title={t('history.noMatchTitle')}
              message={t('history.noMatchMessage')}
            >
              <Button label={t('history.showAll')} onPress={() => setQuery('')} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={HistoryIcon}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage', { dayCount: HISTORY_DAY_COUNT })}
            />
          )
        }
      />
      {redate && <RedateSheet {...redate} onClose={() => setRedate(null)} />}
    </Screen>
  );
}
