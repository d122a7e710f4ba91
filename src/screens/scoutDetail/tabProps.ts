import type { RefObject } from 'react';
import type { RowListHandle } from '@/components/layout/RowList';
import type { ScoutRecords } from '@/domain/records/troop';
import type { ScoutSheet } from './ScoutSheets';

/** The props of each tab of Scout Detail. The functions keep their identity between renders. */
export interface ScoutTabProps {
  records: ScoutRecords;
  listRef: RefObject<RowListHandle | null>;
  onShowSheet: (sheet: ScoutSheet) => void;
  onAddBadge: () => void;
}
