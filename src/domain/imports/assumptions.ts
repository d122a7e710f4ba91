import type { ImportFile } from './types';

/** Lists how `file` was read where its author may have meant something else, for the user to check. */
export function listAssumptions({ layout, dateOrder, hasRowPerScout, scouts }: ImportFile) {
  const hasRemarks = layout.columns.some(({ role, example }) => role === 'remarks' && example);
  const isAppliedByName = {
    dayFirst: dateOrder === 'dayFirst',
    groupedRows: layout.hasGroupedRows && !hasRowPerScout,
    remarks: hasRemarks && scouts.some(({ completions }) => completions.length > 0),
  };
  return (['dayFirst', 'groupedRows', 'remarks'] as const).filter((name) => isAppliedByName[name]);
}
