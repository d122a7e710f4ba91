import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import { resolveItemName } from '../parsing/advancementItems';
import { isPartialText } from '../parsing/statuses';
import type { ColumnRole, FieldRole } from './roles';

/** A requirement's number also occurs as a value, so it is no evidence of a header row. */
type HeadingRole = Exclude<FieldRole, 'requirementMark'>;

/** Each pattern matches a whole heading, in lowercase and without spaces, punctuation or filler words. */
const HEADING_PATTERN_BY_ROLE: Record<HeadingRole, RegExp> = {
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
  currentRank: /^(current|highest)?rank(name|earned)?$/,
  currentRankDate: /^((current|last)?rank(earned)?date|dateof(current|last)?rank)$/,
  item: /^(which)?(advancement|((merit)?badge|mb)(s(earned|completed)?)?|item|award|class|course)(name|#?\d)?$/,
  date: /^(date(completed|earned|passed|signed)?|(completed|completion|earned|activity|event|bor|boardofreview)(date|on)|(badge|mb)?(completed?|finished)|earned|passed|done|bluecardsigned)#?\d?$/,
  itemType: /^(advancement|item)type$/,
  requirementNumber: /^req(uirement)?(number|no|#)?$/,
  status:
    /^((completion|badge|mb)?status|result|outcome|progress|percent(age)?(completed?|done)?|c(or)?p|pass(or)?fail|completed?(yn|yesno|(or)?(partial|incomplete)))#?\d?$/,
  partial:
    /^((pre)?req(uirement|uisite)?s)?(partial|incomplete|unfinished|not(completed?|done|met)|remaining|missing|outstanding|left(todo)?|(still)?(needs|needed|todo))((pre)?req(uirement|uisite)?s)?$/,
  version: /^(version|edition)$/,
  approved: /^(approved|approval(status)?)$/,
  approver: /^((leader|counselor)?approvedby|signed(off)?by)$/,
  awarded: /^(awarded|presented)$/,
  awardedDate: /^((awarded|presented)(date|on)|date(awarded|presented))$/,
  counselor: /^(mbc|(meritbadge|mb)?counsell?or(name)?)$/,
  badgeNotes: /^(completed)?(requirements|reqs)(completed?|done)?$/,
  remarks: /^(counsell?or|instructor)?(note|comment|remark)s?$/,
  attended: /^(attended|present)$/,
  activityName: /^((activity|event|outing|campout|trip|location|(service)?project)(name)?)$/,
  logType: /^(log|activity|event)type$/,
  nightCount: /^(#of|camping)?nights(camped)?$/,
  serviceHours: /^(service)?(hours|hrs)$/,
  amount: /^(amount|credit)$/,
  position:
    /^((leadership)?positions?(ofresponsibility)?|leadershippos#?1?|leadership|por|office)$/,
  startDate: /^((term)?start(ed|date)?|datestarted|from|began|leadershipposdate#?1?)$/,
  endDate: /^((term)?end(ed|date)?|dateended|to|until)$/,
  scoutId: /^scoutid$/,
  itemId: /^itemid$/,
};

const FIELD_ROLES = Object.keys(HEADING_PATTERN_BY_ROLE) as HeadingRole[];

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

/** Returns the number in a heading such as "4a" or "Req. 4a". */
export function findRequirementNumber(heading: string): string | undefined {
  return /^(?:req[a-z]*\.? ?)?#?(\d\d?[a-z]?(\(\d\))?)$/i.exec(heading)?.[1];
}

export function listHeadingWords(heading: string): string[] {
  return (
    normalizeText(heading)
      .replace(NOTE_PATTERN, '')
      .match(/[a-z]+/g) ?? []
  );
}
