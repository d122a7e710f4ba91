import type { StoreApi } from 'zustand';
import type { Chart, ChartColumn } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import type { SelectionStore } from '@/store/selectionStore';

export const ROW_HEIGHT = 52;

/** What every cell of a chart shares. It keeps its identity, so a tap renders only what it changes. */
export interface GridContext {
  chart: Chart;
  /** The ids of the cells to save. */
  selection: SelectionStore;
  /** The column that was tapped last, whose label is shown. */
  activeColumn: StoreApi<{ index: number }>;
  onPressCompleted: (records: ScoutRecords, column: ChartColumn) => void;
}
