import { memoizeByReference } from '../memoize';
import type { ImportPreview, ScoutPreview } from './previewImport';
import { countDrafts, type ImportedCollectionName } from './resolveRecords';

export const getImportTotals = memoizeByReference(({ scouts }: ImportPreview) => {
  const sumBy = (getValue: (scout: ScoutPreview) => number) =>
    scouts.reduce((total, scout) => total + getValue(scout), 0);
  const countScouts = (predicate: (scout: ScoutPreview) => boolean) =>
    scouts.filter(predicate).length;
  const countAdditions = (name: ImportedCollectionName) =>
    sumBy(({ additions }) => additions[name].length);

  const addedRecordCount = sumBy(({ additions }) => countDrafts(additions));
  const filledScoutCount = countScouts(({ filledFields }) => filledFields.length > 0);
  return {
    newScoutCount: countScouts(({ status }) => status === 'new'),
    /** Includes the restored scouts. */
    matchedScoutCount: countScouts(({ status }) => status !== 'new'),
    restoredScoutCount: countScouts(({ status }) => status === 'restored'),
    filledScoutCount,
    missingBirthDateCount: countScouts(({ profile }) => profile.birthDate === null),
    addedRecordCount,
    addedCountByCollection: {
      requirementCompletions: countAdditions('requirementCompletions'),
      badgesEarned: countAdditions('badgesEarned'),
      badgeStarts: countAdditions('badgeStarts'),
      awardSteps: countAdditions('awardSteps'),
    },
    existingRecordCount: sumBy(({ existingCount }) => existingCount),
    resetRecordCount: sumBy(({ resetCount }) => resetCount),
    unapprovedRowCount: sumBy(({ unapprovedRows }) => unapprovedRows.length),
    hasChanges:
      addedRecordCount + filledScoutCount > 0 || scouts.some(({ status }) => status !== 'matched'),
  };
});

export type ImportTotals = ReturnType<typeof getImportTotals>;
