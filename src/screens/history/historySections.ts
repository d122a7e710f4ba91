import type { PanelSection } from '@/components/layout/PanelList';
import { groupBy } from '@/domain/arrays';
import { addDays, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { HISTORY_DAY_COUNT, type HistoryEntry } from '@/domain/history/types';
import { memoizeByReference } from '@/domain/memoize';
import { findCanonicalScout, type Troop } from '@/domain/records/troop';
import type { Roster } from '@/domain/scouts/roster';
import { formatHistoryDate } from '@/formatting/history';

const getEntryDate = memoizeByReference((entry: HistoryEntry) =>
  toCalendarDate(new Date(entry.createdAt)),
);

/** A scout's entries include those of the duplicates that were merged into the scout. */
export function filterByScouts(
  entries: readonly HistoryEntry[],
  troop: Troop,
  scouts: Roster,
): HistoryEntry[] {
  const scoutIds = new Set(scouts.map(({ scout }) => scout.id));
  return entries.filter((entry) =>
    entry.scoutIds.some(
      (id) => scoutIds.has(id) || scoutIds.has(findCanonicalScout(troop, id)?.scout.id ?? id),
    ),
  );
}

/** Returns one section for each day, latest first. */
export function groupByDate(
  entries: readonly HistoryEntry[],
  today: CalendarDate,
): PanelSection<HistoryEntry>[] {
  const minDate = addDays(today, -HISTORY_DAY_COUNT);
  return [...groupBy([...entries].reverse(), getEntryDate)]
    .filter(([date]) => date >= minDate)
    .map(([date, data]) => ({ key: date, title: formatHistoryDate(date, today), data }));
}
