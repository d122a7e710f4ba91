import { normalizeText } from '../../text';
import { isAdvancementType, isWholeItemName } from '../parsing/advancementItems';
import { parseFlag } from '../parsing/cells';
import { isDateText } from '../parsing/dateFormats';
import { isLogType } from '../parsing/logReader';
import {
  isAbsenceText,
  isInactiveText,
  isPartialMark,
  isUnfinishedRemark,
} from '../parsing/statuses';
import { findHeadingRole, findRequirementNumber, listHeadingWords } from './headings';
import { isUniqueRole, ITEM_GROUP_ROLES, type Column, type ColumnRole } from './roles';

/** A heading with the distinct values of the leading rows below it. */
interface ColumnSample {
  heading: string;
  values: readonly string[];
}

type Candidate = Column & ColumnSample;

const STATUS_WORD_PATTERN = /^(completed?|partial|incomplete|in.?progress|pass(ed)?|fail(ed)?)$/i;
/** A column whose "partial" or "incomplete" is not about advancement. */
const PAPERWORK_HEADING_PATTERN = /\b(paid|payment|fees?|dues|forms?|health|medical|permission)\b/i;
const MEMBERSHIP_WORD_PATTERN = /^(active|current|registered|new)$/i;

const isNumber = (text: string) => /^\d+$/.test(text);
const isQualifyingRemark = (text: string) => isAbsenceText(text) || isUnfinishedRemark(text);

/** Whatever its heading, a column that qualifies its rows must be read, or they would count as earned. */
function inferRoleFromValues({ heading, values }: ColumnSample): ColumnRole | null {
  if (PAPERWORK_HEADING_PATTERN.test(heading)) return null;
  if (/^((award )?type|category)$/i.test(heading)) {
    if (values.some(isAdvancementType)) return 'itemType';
    if (values.some(isLogType)) return 'logType';
  }
  if (findRequirementNumber(heading) && values.some(parseFlag)) return 'requirementMark';
  if (values.every((value) => STATUS_WORD_PATTERN.test(value))) return 'status';
  return values.some(isQualifyingRemark) ? 'remarks' : null;
}

/** Corrects a role whose heading has two meanings, such as "Scout" or "Completed", by its values. */
function refineByValues(sample: ColumnSample): ColumnRole | null {
  const { heading, values } = sample;
  const role = findHeadingRole(heading);
  if (values.length === 0) return role;
  if (role === null) return inferRoleFromValues(sample);
  const hasDates = values.some(isDateText);
  if (hasDates && /^scout( rank)?$/i.test(heading)) return { type: 'rank', id: 'scout' };
  switch (role) {
    case 'date':
      return hasDates || /date|on$/i.test(heading) ? role : 'status';
    case 'awarded':
      return values.every(isDateText) ? 'awardedDate' : role;
    case 'currentRank':
      return values.every(isDateText) ? 'currentRankDate' : role;
    case 'partial':
      return values.some(isWholeItemName) ? null : role;
    case 'scoutId':
      return values.every(isNumber) ? 'memberId' : role;
    case 'item':
      // Numbers are counts of badges, except in an export whose type names their rank or badge.
      return values.every(isNumber) && !/advancement/i.test(heading) ? null : role;
    case 'status':
      return values.some((value) => MEMBERSHIP_WORD_PATTERN.test(value)) ? 'remarks' : role;
    default:
      return typeof role === 'string' || hasDates || values.some(isPartialMark) ? role : null;
  }
}

/** True when other columns say how far the rank in a "Rank" column has come, so it may not be earned. */
function hasRankProgress(candidates: readonly Candidate[]): boolean {
  const hasDate = candidates.some(({ role }) => role === 'date');
  return candidates.some(({ role, values }) => {
    switch (role) {
      case 'status':
        return hasDate ? !values.every(isInactiveText) : values.some(isPartialMark);
      case 'remarks':
        return hasDate && values.some(isUnfinishedRemark);
      case 'badgeNotes':
      case 'partial':
      case 'requirementMark':
        return hasDate;
      default:
        return role === 'requirementNumber';
    }
  });
}

/** Returns a function that corrects a role whose meaning depends on the other columns. */
function createContextRefiner(candidates: readonly Candidate[]) {
  const roles = new Set(candidates.map(({ role }) => role));
  const hasRole = (...names: ColumnRole[]) => names.some((name) => roles.has(name));
  const rankHeading = candidates.find(({ role }) => role === 'currentRank')?.heading;
  const isRankItem =
    rankHeading !== undefined &&
    !/current|highest/i.test(rankHeading) &&
    !hasRole('item') &&
    hasRankProgress(candidates);
  const hasItems = isRankItem || hasRole('item', 'requirementNumber');
  const hasBadgeList = candidates.some(
    ({ role, heading }) => role === 'item' && /(badge|mb)s/i.test(heading),
  );
  const hasCampouts =
    hasRole('logType') || candidates.some(({ heading }) => /^campout/i.test(heading));
  const isLog = hasRole('activityName', 'logType', 'nightCount', 'serviceHours');

  return ({ role, index, heading, values }: Candidate): ColumnRole | null => {
    const previousRole = candidates[index - 1]?.role;
    switch (role) {
      case 'fullName':
        if (!hasRole('lastName')) return role;
        return hasRole('firstName') ? null : 'firstName';
      case 'firstName': {
        const hasFullNames = values.length > 1 && values.every((value) => value.includes(' '));
        return hasFullNames && !hasRole('lastName', 'fullName') ? 'fullName' : role;
      }
      case 'familyEmail':
        return previousRole === 'counselor' && /^e-?mail/i.test(heading) ? null : role;
      case 'currentRank':
        return isRankItem ? 'item' : role;
      case 'badgeNotes':
        return isRankItem ? 'requirementNumber' : role;
      case 'requirementNumber':
        return isRankItem || hasRole('item') ? role : 'item';
      case 'date': {
        const isRankDate = hasItems
          ? previousRole === 'currentRank' && hasBadgeList
          : hasRole('currentRank') && !isLog;
        return isRankDate ? 'currentRankDate' : role;
      }
      case 'startDate':
        if (hasBadgeList && !hasRole('position')) return null;
        return isLog && !hasItems && !hasRole('date', 'position') ? 'date' : role;
      case 'endDate':
        // Only the dates of a campout give its nights.
        return hasRole('position') || (hasCampouts && !hasRole('nightCount')) ? role : null;
      case 'remarks':
        return hasItems || (isLog && values.some(isAbsenceText)) ? role : null;
      case 'activityName':
      case 'logType':
      case 'nightCount':
      case 'serviceHours':
        return hasItems ? null : role;
      default:
        return role;
    }
  };
}

/** True for "Scout's Name" beside "Name", and for "Date Completed" beside "Date". */
function isMoreSpecific(heading: string, otherHeading: string): boolean {
  const words = listHeadingWords(heading);
  const otherWords = listHeadingWords(otherHeading);
  return words.length > otherWords.length && otherWords.every((word) => words.includes(word));
}

/** Beside a "Scout Name" that does not contain it, a plain "First Name" is the parent's. */
function excludeParentName(columns: readonly Candidate[]): readonly Candidate[] {
  const fullName = columns.find(
    ({ role, heading }) => role === 'fullName' && /scout/i.test(heading),
  );
  const firstName = columns.find(({ heading }) => /^first( name)?$/i.test(heading));
  if (!fullName?.example || !firstName) return columns;
  if (normalizeText(fullName.example).includes(normalizeText(firstName.example))) return columns;
  return columns.map((column) =>
    column.role === 'firstName' || column.role === 'lastName' ? { ...column, role: null } : column,
  );
}

/** Leaves each unique role to one column, except in a series such as "Badge 1, Date 1, Badge 2, Date 2". */
function excludeDuplicateRoles(columns: readonly Column[]): Column[] {
  const columnByRole = new Map<ColumnRole | null, Column>();
  for (const column of columns) {
    const previous = columnByRole.get(column.role);
    if (!previous || (column.example && isMoreSpecific(column.heading, previous.heading)))
      columnByRole.set(column.role, column);
  }
  const isDuplicate = (column: Column) =>
    isUniqueRole(column.role) && columnByRole.get(column.role) !== column;
  const isInSeries = ({ role, heading }: Column) =>
    ITEM_GROUP_ROLES.some((name) => name === role) &&
    listHeadingWords(heading).join() ===
      listHeadingWords(columnByRole.get(role)?.heading ?? '').join();
  const hasSeries = columns.some(
    (column) => column.role === 'item' && isDuplicate(column) && isInSeries(column),
  );
  return columns.map((column) => {
    if (!isDuplicate(column) || (hasSeries && isInSeries(column))) return column;
    return { ...column, role: column.role === 'status' ? 'remarks' : null };
  });
}

/** Gives each column a role by its heading, its values and the other columns. */
export function detectColumns(samples: readonly ColumnSample[]): Column[] {
  const candidates = excludeParentName(
    samples.map((sample, index) => ({
      ...sample,
      index,
      example: sample.values[0] ?? '',
      role: refineByValues(sample),
    })),
  );
  const refineByContext = createContextRefiner(candidates);
  return excludeDuplicateRoles(
    candidates.map((candidate) => {
      const { index, heading, example } = candidate;
      return { index, heading, example, role: refineByContext(candidate) };
    }),
  );
}
