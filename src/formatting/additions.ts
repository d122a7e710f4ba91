import { findEarnedRank } from '@/domain/reconciliation/rankEffects';
import type { Choices, Comparison, Difference } from '@/domain/reconciliation/types';
import { getFieldValue } from '@/domain/records/fields';
import { t } from '@/i18n';
import { getLookups } from './differences';
import { formatBadgeName, formatFieldName, formatRecordName, formatRecordNames } from './records';
import { joinDetails } from './text';

/** True when the record is already on this phone, and only one of its blank fields is new. */
const isFilledField = ({ pair }: Difference) => pair.local?.deleted === false;

/** Returns text such as "Counselor for Chess". */
function formatFilledField(
  { pair: { collectionName, incoming }, fieldName }: Difference,
  comparison: Comparison,
): string {
  const { activityById } = getLookups(comparison);
  const recordName = formatRecordName(collectionName, incoming, activityById);
  const name =
    collectionName === 'badgeStarts'
      ? formatBadgeName(String(getFieldValue(incoming, 'badgeId')))
      : (activityById.get(String(getFieldValue(incoming, 'activityId')))?.name ?? recordName);
  return t('records.names.field', { field: formatFieldName(fieldName) ?? '', name });
}

/** Summarizes the additions of one scout, or of the troop's activities. */
export function formatAdditions(
  differences: readonly Difference[],
  comparison: Comparison,
  choices: Choices,
): string {
  const profileDifferences = differences.filter(({ pair }) => pair.collectionName === 'scouts');
  const recordDifferences = differences.filter(
    ({ pair, fieldName }) => pair.collectionName !== 'scouts' && fieldName !== 'enteredBy',
  );
  const rows = recordDifferences
    .filter((difference) => !isFilledField(difference))
    .map(({ pair }) => ({ collectionName: pair.collectionName, row: pair.incoming }));
  const earnedRank = findEarnedRank(differences, comparison, choices);
  if (profileDifferences.some(({ fieldName }) => fieldName === 'deleted')) {
    return joinDetails(
      t('review.newScout'),
      earnedRank?.title,
      rows.length > 0 && t('review.recordCount', { count: rows.length }),
    );
  }
  return joinDetails(
    ...profileDifferences.map(({ fieldName }) => formatFieldName(fieldName)),
    formatRecordNames(rows, getLookups(comparison).activityById),
    ...recordDifferences
      .filter(isFilledField)
      .map((difference) => formatFilledField(difference, comparison)),
    differences.some(({ fieldName }) => fieldName === 'enteredBy') && formatFieldName('enteredBy'),
    earnedRank && t('review.rankEffects.earned', { rank: earnedRank.title }),
  );
}
