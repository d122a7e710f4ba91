import { memo, useImperativeHandle, useState, type Ref } from 'react';
import type { Rank } from '@/catalogue';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import { RankBackfillSheet } from '@/components/scouts/RankBackfillSheet';
import { useTroopStore } from '@/context/contexts';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { AttendanceSheet } from './AttendanceSheet';

export type ScoutSheet =
  | { type: 'completion'; item: AdvancementItem }
  | { type: 'backfill'; rank: Rank }
  | { type: 'attendance'; activityId: string };

export interface ScoutSheetsHandle {
  showSheet: (sheet: ScoutSheet) => void;
}

interface ScoutSheetsProps {
  scoutId: string;
  ref: Ref<ScoutSheetsHandle>;
}

/**
 * Holds the visible sheet of Scout Detail, so that showing or closing one does not render the list.
 * A sheet gets the records as of its opening, so that a save does not render it either.
 */
export const ScoutSheets = memo(function ScoutSheets({ scoutId, ref }: ScoutSheetsProps) {
  const troopStore = useTroopStore();
  const [sheet, setSheet] = useState<(ScoutSheet & { records: ScoutRecords }) | null>(null);
  useImperativeHandle(ref, () => ({
    showSheet: (nextSheet) =>
      setSheet({ ...nextSheet, records: getScoutRecords(troopStore.getState().troop, scoutId) }),
  }));
  if (!sheet) return null;

  const sheetProps = { records: sheet.records, onClose: () => setSheet(null) };
  switch (sheet.type) {
    case 'completion':
      return <CompletionSheet key={sheet.item.id} {...sheetProps} item={sheet.item} />;
    case 'backfill':
      return <RankBackfillSheet {...sheetProps} rank={sheet.rank} />;
    case 'attendance':
      return <AttendanceSheet {...sheetProps} activityId={sheet.activityId} />;
  }
});
