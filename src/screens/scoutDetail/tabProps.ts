import type { ScoutRecords } from '@/domain/records/troop';
import type { ScoutSheet } from './ScoutSheets';

/** The props of each tab of Scout Detail. The functions keep their identity between renders. */
export interface ScoutTabProps {
  records: ScoutRecords;
  /** True while the Ranks tab selects several requirements. */
  isSelecting: boolean;
  onSelectingChange: (isSelecting: boolean) => void;
  onShowSheet: (sheet: ScoutSheet) => void;
  onAddBadge: () => void;
}
