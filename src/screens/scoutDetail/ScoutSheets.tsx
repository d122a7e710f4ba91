import { useImperativeHandle, useState, type Ref } from 'react';
import type { Rank } from '@/catalogue';
import { CompletionSheet } from '@/components/scouts/CompletionSheet';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { ScoutRecords } from '@/domain/records/troop';
import { RankBackfillSheet } from './RankBackfillSheet';

export type ScoutSheet =
  { type: 'completion'; item: AdvancementItem } | { type: 'backfill'; rank: Rank };

export interface ScoutSheetsHandle {
  showSheet: (sheet: ScoutSheet) => void;
}

interface ScoutSheetsProps {
  records: ScoutRecords;
  ref: Ref<ScoutSheetsHandle>;
}

/** Holds the visible sheet of Scout Detail, so that showing or closing one does not render the list. */
export function ScoutSheets({ records, ref }: ScoutSheetsProps) {
  const [sheet, setSheet] = useState<ScoutSheet | null>(null);
  useImperativeHandle(ref, () => ({ showSheet: setSheet }), []);
  const sheetProps = { records, onClose: () => setSheet(null) };

  switch (sheet?.type) {
    case 'completion':
      return <CompletionSheet key={sheet.item.id} {...sheetProps} item={sheet.item} />;
    case 'backfill':
      return <RankBackfillSheet {...sheetProps} rank={sheet.rank} />;
    case undefined:
      return null;
  }
}
