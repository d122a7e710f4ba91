// The words with which a file says that an item is unfinished, or that a scout was absent or has left.
import { Rejection } from '../errors';
import { createTextParser, normalizeCell, parseFlag } from './cells';

export type Status = 'complete' | 'partial';

export const PARTIAL_NOTE_PATTERN =
  /(\b(partial(s|ly)?|in.?progress|incomplete|unfinished)\b|^\s*started).*/i;

const COMPLETE_STATUS_PATTERN =
  /^(c|completed?|done|earned|finished|pass(ed)?|100(\.0+)? ?%?)\.?$/i;
const PARTIAL_STATUS_PATTERN = /^([pi]|inc|no?|false|\d\d?([.,]\d+)? ?%?)\.?$/i;

const NUMBER_LIST = String.raw`(req\w*\.? ?)?#?\d\d?[a-z]?\b((,? and |, ?| & |-)\d\d?[a-z]?\b)*`;
const UNFINISHED_REMARK_PATTERN = new RegExp(
  [
    String.raw`\b(needs?|missing|lacks|owes|except|all but|redo|remaining):? (to \w+ )?${NUMBER_LIST}(?![/:])`,
    String.raw`\b\d\d?[a-z]? (\w+ )?(left|missing|needed|remain(s|ing)?|outstanding|to go)\b`,
    String.raw`\b(needs?|missing|must|will|has yet|still has) (to )?(finish|complete|redo|do|make.?up|(pre.?)?req\w*)\b`,
    String.raw`\b(not|never|(did|has|is|was|could)n['’]?t) (yet |quite )?(finish|complete|done|earn|met\b|pass|qualif)\w*`,
    String.raw`\b(partial(ly)?|in.?progress|incomplete|unfinished|dnf|fail(ed)?|deferred|still working)\b`,
  ].join('|'),
  'i',
);
/** No list of phrases is complete, so a remark with one of these words is reported, not guessed. */
const DOUBTFUL_REMARK_PATTERN =
  /\b(needs?|miss(ed|ing)|still|yet|only|pending|not|started|absent|no.?show|(pre.?)?req(uirement|uisite)?s?|\d\d?[a-j])\b|n['’]t\b|\b\d\d? ?%/i;
/** Beside words such as "partial", these leave open whether the item is finished now. */
const FINISHED_REMARK_PATTERN =
  /^(finished|completed) ([\w'’]+ ){0,3}partial|\b(now|then|later) (complete|done|finish|pass)/i;
/** What a scout still lacks after earning a badge. */
const INSIGNIA_REMARK_PATTERN = /\b(needs?|missing) ([\w'’]+ )?(patch(es)?|cards?|pins?)\b/gi;

const ABSENCE_PATTERN =
  /^\s*(no.?show|absent|did ?n[o'’]?t (attend|come|go|show|start|take)|not (started|taken)|withdr[ae]wn?|wait.?list(ed)?|cancell?ed|dropped(?! off))\b/i;
const INACTIVE_PATTERN =
  /^\s*(inactive|dropped( out)?|aged out|moved( away)?|quit|transferred out|alumni|former)( scouts| members)?\s*$/i;

export function isPartialText(text: string): boolean {
  return PARTIAL_NOTE_PATTERN.test(text);
}

/** True for what a chart has in place of the date of a badge in progress. */
export function isPartialMark(text: string): boolean {
  return isPartialText(text) || /^\s*(p|[1-9]\d? ?%)\s*$/i.test(text);
}

/**
 * Returns the words of free text that call an item unfinished, such as "needs 4b". Returns null for
 * text that casts no doubt on the item, and rejects text that may.
 */
export function parseRemark(cell: string): string | null | Rejection {
  const text = normalizeCell(cell).replace(INSIGNIA_REMARK_PATTERN, '');
  const remark = UNFINISHED_REMARK_PATTERN.exec(text)?.[0];
  if (remark && !FINISHED_REMARK_PATTERN.test(text)) return remark;
  return remark || DOUBTFUL_REMARK_PATTERN.test(text) ? new Rejection('unclearRemark', cell) : null;
}

export function isUnfinishedRemark(text: string): boolean {
  return typeof parseRemark(text) === 'string';
}

export function isAbsenceText(text: string): boolean {
  return ABSENCE_PATTERN.test(text);
}

export function isInactiveText(text: string): boolean {
  return INACTIVE_PATTERN.test(text);
}

export const parseStatus = createTextParser<Status>((text) => {
  if (parseFlag(text) || COMPLETE_STATUS_PATTERN.test(text)) return 'complete';
  if (isAbsenceText(text)) return new Rejection('absent', text);
  return PARTIAL_STATUS_PATTERN.test(text) || isPartialText(text) || isUnfinishedRemark(text)
    ? 'partial'
    : new Rejection('unknownStatus', text);
});
