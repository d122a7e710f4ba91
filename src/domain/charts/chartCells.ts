import type { Roster } from '../scouts/roster';
import type { Chart, RowSelection } from './types';

export const getCellId = (scoutId: string, columnIndex: number) => `${scoutId}:${columnIndex}`;

export function listOpenCellIds(chart: Chart, scouts: Roster, columnIndex: number): string[] {
  return scouts
    .filter((records) => chart.getRow(records).statuses[columnIndex] === 'open')
    .map(({ scout }) => getCellId(scout.id, columnIndex));
}

/** Groups `cellIds` by scout. It omits cells that are no longer open or belong to none of `scouts`. */
export function listRowSelections(
  chart: Chart,
  scouts: Roster,
  cellIds: ReadonlySet<string>,
): RowSelection[] {
  if (cellIds.size === 0) return [];
  const scoutIds = new Set(Array.from(cellIds, (cellId) => cellId.split(':')[0]));
  return scouts
    .filter(({ scout }) => scoutIds.has(scout.id))
    .map((records) => {
      const { statuses } = chart.getRow(records);
      const columns = chart.columns.filter(
        (_column, index) =>
          statuses[index] === 'open' && cellIds.has(getCellId(records.scout.id, index)),
      );
      return { records, columns };
    })
    .filter(({ columns }) => columns.length > 0);
}

export function countCells(selections: readonly RowSelection[]): number {
  return selections.reduce((count, { columns }) => count + columns.length, 0);
}
