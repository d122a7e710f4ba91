import { findBadge, findPosition, findRequirement, getRank, RANKS } from '@/catalogue';
import { groupBy } from '@/domain/arrays';
import type { AwardItem } from '@/domain/awards/awards';
import { getPalmColor } from '@/domain/eligibility/badgeCounts';
import type { CollectionName, RecordOf, TroopRecord } from '@/domain/records/collections';
import { getFieldValue, getProvenance } from '@/domain/records/fields';
import { FIELD_SCHEMAS, splitPeriods } from '@/domain/records/fieldSchemas';
import type { Troop } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { compareStrings } from '@/domain/text';
import { t } from '@/i18n';
import { formatRequirementName } from './advancement';
import { formatCompletionNumber } from './badges';
import { formatDate } from './dates';
import { formatList, formatNumber, joinDetails } from './text';

// An item from a newer catalogue is shown by its id.

type ActivityById = Troop['activityById'];

export interface NamedRow {
  collectionName: CollectionName;
  row: TroopRecord;
}

export const formatBadgeName = (badgeId: string) => findBadge(badgeId)?.name ?? badgeId;
const formatPositionName = (positionId: string) => findPosition(positionId)?.title ?? positionId;

export function formatAwardName({ awardType, awardId }: AwardItem): string {
  if (awardType === 'badge') return formatBadgeName(awardId);
  if (awardType === 'palm') {
    const name = t(`planning.eagle.palms.${getPalmColor(Number(awardId))}`);
    return t('awards.numberedPalm', { name, palmNumber: awardId });
  }
  return RANKS.find(({ code }) => code === awardId)?.title ?? awardId;
}

const NAME_FORMATTERS: {
  [Name in CollectionName]: (row: RecordOf<Name>, activityById: ActivityById) => string;
} = {
  scouts: getFullName,
  activities: ({ name }) => name,
  requirementCompletions({ requirementId }) {
    const requirement = findRequirement(requirementId);
    return requirement ? formatRequirementName(requirement) : requirementId;
  },
  badgesEarned: ({ badgeId }) => formatBadgeName(badgeId),
  badgeRequirementCompletions: ({ badgeId, requirementId }) =>
    `${formatBadgeName(badgeId)} ${formatCompletionNumber(badgeId, requirementId)}`,
  badgeStarts: ({ badgeId }) => t('records.names.badgeStart', { name: formatBadgeName(badgeId) }),
  awardSteps: (row) => t(`records.names.awardStep.${row.step}`, { name: formatAwardName(row) }),
  attendances: ({ activityId, isAbsent }, activityById) =>
    t(isAbsent ? 'records.names.absence' : 'records.names.attendance', {
      name: activityById.get(activityId)?.name ?? '',
    }),
  positionTerms: ({ positionId }) => formatPositionName(positionId),
};

export function formatRecordName<Name extends CollectionName>(
  collectionName: Name,
  row: RecordOf<Name>,
  activityById: ActivityById,
): string {
  return NAME_FORMATTERS[collectionName](row, activityById);
}

export const MAX_LISTED_NAME_COUNT = 4;

const isBadgeRequirement = ({ collectionName }: NamedRow) =>
  collectionName === 'badgeRequirementCompletions';

/** Returns names such as "Camping 2" and "9b", in numeric order, with each badge named once. */
function listBadgeRequirementNames(rows: readonly NamedRow[]): string[] {
  const rowsByBadgeId = groupBy(rows.filter(isBadgeRequirement), ({ row }) =>
    String(getFieldValue(row, 'badgeId')),
  );
  return [...rowsByBadgeId].flatMap(([badgeId, group]) =>
    group
      .map(({ row }) =>
        formatCompletionNumber(badgeId, String(getFieldValue(row, 'requirementId'))),
      )
      .sort(
        (first, second) =>
          parseInt(first, 10) - parseInt(second, 10) || compareStrings(first, second),
      )
      .map((number, index) => (index === 0 ? `${formatBadgeName(badgeId)} ${number}` : number)),
  );
}

/** Returns a list such as "Second Class 2f, 2g, Chess and 3 more", which names each rank and badge once. */
export function formatRecordNames(rows: readonly NamedRow[], activityById: ActivityById): string {
  const findRowRequirement = ({ collectionName, row }: NamedRow) =>
    collectionName === 'requirementCompletions'
      ? findRequirement(String(getFieldValue(row, 'requirementId')))
      : undefined;
  const requirements = rows
    .flatMap((row) => findRowRequirement(row) ?? [])
    .sort(
      (first, second) =>
        getRank(first.rankCode).order - getRank(second.rankCode).order ||
        first.order - second.order,
    );
  const requirementNames = [...groupBy(requirements, ({ rankCode }) => rankCode).values()].flatMap(
    (group) =>
      group.map((requirement, index) =>
        index === 0 ? formatRequirementName(requirement) : requirement.number,
      ),
  );
  const badgeIds = new Set(
    rows
      .filter(({ collectionName }) => collectionName === 'badgesEarned')
      .map(({ row }) => getFieldValue(row, 'badgeId')),
  );
  const otherNames = rows
    .filter((row) => !findRowRequirement(row) && !isBadgeRequirement(row))
    .filter(
      ({ collectionName, row }) =>
        collectionName !== 'awardSteps' || !badgeIds.has(getFieldValue(row, 'awardId')),
    )
    .map(({ collectionName, row }) => formatRecordName(collectionName, row, activityById));
  return formatList(
    [...requirementNames, ...new Set(otherNames), ...listBadgeRequirementNames(rows)],
    MAX_LISTED_NAME_COUNT,
  );
}

/** Returns undefined for `deleted` and for a record's own date, which need no label. */
export function formatFieldName(fieldName: string): string | undefined {
  const labels: Partial<Record<string, string>> = t('records.fields', { returnObjects: true });
  return labels[fieldName];
}

const formatPeriod = ([start = '', end = '']: string[]) =>
  t('common.dateRange', { start: formatDate(start), end: formatDate(end) });

export function formatFieldValue(row: TroopRecord, fieldName: string): string {
  const value = getFieldValue(row, fieldName);
  if (value === null)
    return fieldName === 'archivedOn' ? t('records.values.no') : t('records.values.blank');
  if (typeof value === 'boolean') return value ? t('records.values.yes') : t('records.values.no');
  if (typeof value === 'number')
    return fieldName === 'editionYear' ? String(value) : formatNumber(value);
  if (fieldName === 'archivedPeriods') return formatList(splitPeriods(value).map(formatPeriod));
  if (fieldName === 'positionId') return formatPositionName(value);
  return FIELD_SCHEMAS.date.safeParse(value).success ? formatDate(value) : value;
}

/** Says where the date of `row` came from and who entered it. Empty when neither is known. */
export function formatProvenance(row: TroopRecord): string {
  const provenance = getProvenance(row);
  const name = getFieldValue(row, 'enteredBy');
  return joinDetails(
    provenance !== 'entered' && t(`records.provenances.${provenance}`),
    typeof name === 'string' &&
      t(provenance === 'imported' ? 'records.approvedBy' : 'records.enteredBy', { name }),
  );
}
