import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import { resolveItemName } from '../parsing/advancementItems';
import { isPartialText } from '../parsing/cells';
import { isDateText } from '../parsing/dateFormats';
import { isLogType } from '../parsing/logReader';
import { isUniqueRole, type Column, type ColumnRole, type FieldRole } from './roles';

/** Each pattern matches a whole heading, in lowercase and without spaces, punctuation or filler words. */
const HEADING_PATTERN_BY_ROLE: Record<FieldRole, RegExp> = {
  fullName:
    /^((full|legal)?names?|scouts?|youth|member|participant|camper|(lastfirst|firstlast)(name)?)$/,
  firstName: /^((legal)?first(name)?|givenname|forename|fname)$/,
  lastName: /^((legal)?last(name)?|surname|familyname|lname)$/,
  nickname: /^(nick(name)?|preferred(first)?name|goesby|knownas)$/,
  birthDate: /^(dateofbirth|birth(date|day)|dob|bday|bdate|born)$/,
  joinDate:
    /^((date)?joined(troop|unit)?(on|date)?|(troop)?join(ing)?date|crossedover|crossover(date)?|membersince)$/,
  patrol: /^(current)?patrol(name)?$/,
  memberId: /^(bsa(member)?|member(ship)?|scouting(america)?)(id(number|no|#)?|number|num|no|#)$/,
  familyEmail: /^(home|primary)?emails?(address)?\d?$/,
  currentRank: /^(current|highest)?rank(name)?$/,
  currentRankDate: /^((current|last)?rank(earned)?date|dateof(current|last)?rank)$/,
  item: /^(advancement|(merit)?badge|mb|item|award|class|course)(name)?$/,
  date: /^(date(completed|earned|passed|signed)?|(completed|completion|earned|activity|event)(date|on)|completed?|earned|finished|passed|done)$/,
  itemType: /^(advancement|item)type$/,
  requirementNumber: /^req(uirement)?(number|no|#)?$/,
  status: /^((completion|badge)?status|result|progress|percent(age)?(completed?|done)?)$/,
  partial:
    /^(partial|incomplete|(requirements|reqs)?(remaining|missing|left|needed)(requirements|reqs)?)$/,
  version: /^(version|edition)$/,
  approved: /^approved$/,
  approver: /^((leader|counselor)?approvedby|signed(off)?by)$/,
  awarded: /^(awarded|presented)$/,
  awardedDate: /^((awarded|presented)(date|on)|date(awarded|presented))$/,
  counselor: /^(mbc|(meritbadge|mb)?counsell?or(name)?)$/,
  badgeNotes: /^(completed)?(requirements|reqs)(completed?|done)?$/,
  activityName: /^((activity|event|outing|campout|trip|location|(service)?project)(name)?)$/,
  logType: /^(log|activity|event)type$/,
  nightCount: /^(#of|camping)?nights(camped)?$/,
  serviceHours: /^(service)?(hours|hrs)$/,
  position: /^((leadership)?positions?(ofresponsibility)?|leadership|por|office)$/,
  startDate: /^((term)?start(ed|date)?|datestarted|from|began)$/,
  endDate: /^((term)?end(ed|date)?|dateended|to|until)$/,
  scoutId: /^scoutid$/,
  itemId: /^itemid$/,
};

const FIELD_ROLES = Object.keys(HEADING_PATTERN_BY_ROLE) as FieldRole[];

const FILLER_WORD_PATTERN = /\b(scouts bsa|(scout|youth|child|member|attendee)('?s)?)\b/g;
const NOTE_PATTERN = /\([^()]*\)/g;
/** The words beside an item in the heading of its dates, and the description of a requirement. */
const ITEM_NOTE_PATTERN = /\b(date|earned|completed|bor)\b|(\d[a-z]?) \([^()]{3,}\)/g;
/** Delimiters stay significant, so that a row split at the wrong one has no known heading. */
const PUNCTUATION_PATTERN = /[^a-z\d#;|]/g;
const RELATIVE_PATTERN = /parent|guardian|mother|father|\b(mom|dad|adult|contact)|family e/;
const FUTURE_PATTERN = /\b(next|working|target|goal|planned|due)\b/;

/** Returns the role that `heading` suggests by itself. */
export function findHeadingRole(heading: string): ColumnRole | null {
  if (heading.length > MAX_NAME_LENGTH) return null;
  const text = normalizeText(heading.normalize('NFKC')).replaceAll('_', ' ');
  if (RELATIVE_PATTERN.test(text)) return /e-?mail/.test(text) ? 'familyEmail' : null;
  if (FUTURE_PATTERN.test(text)) return null;

  const shortText = text.replace(NOTE_PATTERN, '');
  const keys = [text, shortText]
    .flatMap((variant) => [variant, variant.replace(FILLER_WORD_PATTERN, '')])
    .map((variant) => variant.replace(PUNCTUATION_PATTERN, ''));
  const item = isPartialText(text) ? null : resolveItemName(text.replace(ITEM_NOTE_PATTERN, '$2'));
  // Without its filler word, "Scout Rank Date" would be the date of any rank.
  const isItemHeading = item !== null && !(item instanceof Rejection);
  for (const key of isItemHeading && !/^scouts? rank$/.test(text) ? keys.slice(0, 1) : keys) {
    const role = FIELD_ROLES.find((name) => HEADING_PATTERN_BY_ROLE[name].test(key));
    if (role) return role;
  }
  return isItemHeading ? item : null;
}

/** Corrects a role whose heading has two meanings, such as "Scout" or "Completed", by its values. */
function refineByValues(heading: string, values: readonly string[]): ColumnRole | null {
  const role = findHeadingRole(heading);
  // Whatever its heading, such a column must not be ignored, or partial badges would count as earned.
  if (role === null && values.some(isPartialText)) return 'status';
  if (/^type$/i.test(heading) && values.some(isLogType)) return 'logType';
  if (role === null || values.length === 0) return role;
  const hasDates = values.some(isDateText);
  if (hasDates && /^scout( rank)?$/i.test(heading)) return { type: 'rank', id: 'scout' };
  if (!hasDates && role === 'date' && !/date|on$/i.test(heading)) return 'status';
  if (role === 'scoutId' && values.every((value) => /^\d+$/.test(value))) return 'memberId';
  return typeof role === 'string' || hasDates ? role : null;
}

/** Corrects a role whose meaning depends on the other columns. */
function refineByContext(role: ColumnRole | null, roles: ReadonlySet<ColumnRole | null>) {
  const hasItems = roles.has('item') || roles.has('requirementNumber');
  const hasAmounts = roles.has('logType') || roles.has('nightCount') || roles.has('serviceHours');
  switch (role) {
    case 'fullName':
      if (!roles.has('lastName')) return role;
      return roles.has('firstName') ? null : 'firstName';
    case 'currentRank':
      return roles.has('requirementNumber') && !roles.has('item') ? 'item' : role;
    case 'requirementNumber':
      return roles.has('item') || roles.has('currentRank') ? role : 'item';
    case 'date':
      return roles.has('currentRank') && !hasItems && !hasAmounts && !roles.has('activityName')
        ? 'currentRankDate'
        : role;
    case 'startDate':
      return hasAmounts && !roles.has('date') && !roles.has('position') ? 'date' : role;
    case 'activityName':
    case 'logType':
    case 'nightCount':
    case 'serviceHours':
      return hasItems ? null : role;
    default:
      return role;
  }
}

const listWords = (heading: string): string[] =>
  normalizeText(heading)
    .replace(NOTE_PATTERN, '')
    .match(/[a-z]+/g) ?? [];

/** True for "Scout's Name" beside "Name", and for "Date Completed" beside "Date". */
function isMoreSpecific(heading: string, otherHeading: string): boolean {
  const words = listWords(heading);
  const otherWords = listWords(otherHeading);
  return words.length > otherWords.length && otherWords.every((word) => words.includes(word));
}

/** Beside a "Scout Name" that does not contain it, a plain "First Name" is the parent's. */
function excludeParentName(columns: readonly Column[]): readonly Column[] {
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

/** Gives each column a role by its heading and its distinct leading values. */
export function detectColumns(
  samples: readonly { heading: string; values: readonly string[] }[],
): Column[] {
  const candidates = excludeParentName(
    samples.map(({ heading, values }, index) => ({
      index,
      heading,
      example: values[0] ?? '',
      role: refineByValues(heading, values),
    })),
  );
  const roles = new Set(candidates.map(({ role }) => role));
  const columns = candidates.map((column) => ({
    ...column,
    role: refineByContext(column.role, roles),
  }));
  const columnByRole = new Map<ColumnRole | null, Column>();
  for (const column of columns) {
    const previous = columnByRole.get(column.role);
    if (!previous || (column.example && isMoreSpecific(column.heading, previous.heading)))
      columnByRole.set(column.role, column);
  }
  return columns.map((column) =>
    isUniqueRole(column.role) && columnByRole.get(column.role) !== column
      ? { ...column, role: null }
      : column,
  );
}
