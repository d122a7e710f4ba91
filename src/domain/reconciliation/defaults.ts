import { getCollection, isCompletionCollection } from '../records/collections';
import { getFieldValue, getRecordDate } from '../records/fields';
import { getNotes } from '../records/noteLines';
import {
  getFieldVersion,
  getUndoneEntryKey,
  isInvalidVersion,
  NO_VERSION,
} from '../records/versions';
import { findPreferredDuplicate } from './combineRows';
import { acceptRetraction, keepCorrectedEstimate, keepRankOrder } from './dateDefaults';
import { compareProvenances, isFutureVersion } from './fieldOrder';
import { getJoinedNotes } from './notes';
import { findOwnOriginal } from './originals';
import { refuseUninformedReset, restoreImportedItem } from './resetDefaults';
import { compareIdentities } from './scoutIdentity';
import {
  getOtherSide,
  type Decision,
  type DefaultContext,
  type Reason,
  type RecordSource,
  type Rule,
  type UndecidedDifference,
} from './types';

/** Identifies the incoming version of a difference. A file's records have no lasting version, only a value. */
export function getDeclineKey(
  { key, pair, fieldName }: UndecidedDifference,
  source: RecordSource,
): string {
  const { collectionName, incoming } = pair;
  const version = source.type === 'import' ? NO_VERSION : getFieldVersion(incoming, fieldName);
  const date = getRecordDate(collectionName, incoming) ?? '';
  return `${key}:${date}:${version || String(getFieldValue(incoming, fieldName))}`;
}

const acceptMergedDuplicate: Rule = ({ pair, winner }, { troop, source }) => {
  const mergedIntoId = getFieldValue(pair.incoming, 'mergedIntoId');
  if (mergedIntoId === null) return null;
  const duplicate = troop.recordsByScoutId.get(pair.key)?.scout;
  const canonical =
    duplicate &&
    (troop.recordsByScoutId.get(String(mergedIntoId))?.scout ??
      findOwnOriginal(
        'scouts',
        source.records.scouts?.find(({ id }) => id === mergedIntoId),
      ));
  const isDoubtful =
    winner === 'incoming' &&
    duplicate &&
    canonical &&
    compareIdentities(duplicate, canonical) === 'different';
  return { defaultChoice: isDoubtful ? null : winner, reason: 'mergedDuplicate' };
};

const acceptSeparation: Rule = ({ pair, fieldName, winner }, { offeredIds }) =>
  offeredIds.size > 0 && fieldName === 'deleted' && offeredIds.has(pair.key)
    ? { defaultChoice: winner, reason: 'separatedDuplicate' }
    : null;

const refuseCopyOfDuplicate: Rule = ({ pair }, { possibleCopyKeys }) =>
  possibleCopyKeys.size > 0 && possibleCopyKeys.has(pair.key)
    ? { defaultChoice: 'local', reason: 'possibleCopy' }
    : null;

const refuseFutureDate: Rule = ({ pair: { collectionName, incoming } }, { clock }) => {
  if (incoming.deleted || !isCompletionCollection(collectionName)) return null;
  const isFuture = String(getRecordDate(collectionName, incoming)) > clock.today;
  return isFuture ? { defaultChoice: 'local', reason: 'futureDate' } : null;
};

const refuseDeclinedVersion: Rule = (difference, { troop: { decisionKeys }, source }) =>
  decisionKeys.size > 0 && decisionKeys.has(getDeclineKey(difference, source))
    ? { defaultChoice: 'local', reason: 'declined' }
    : null;

function hasVersion(
  { pair: { local, incoming }, fieldName }: UndecidedDifference,
  isMatch: (version: string) => boolean,
): boolean {
  return (
    isMatch(getFieldVersion(incoming, fieldName)) ||
    (local !== undefined && isMatch(getFieldVersion(local, fieldName)))
  );
}

/** Either value may be the later edit. Notes need no answer, because they can be joined. */
const askAboutInvalidVersion: Rule = (difference) =>
  difference.fieldName !== 'notes' &&
  (difference.operation !== 'add' || difference.pair.local?.deleted) &&
  hasVersion(difference, isInvalidVersion)
    ? { defaultChoice: null, reason: 'invalidVersion' }
    : null;

const acceptAddition: Rule = ({ operation }) =>
  operation === 'add' ? { defaultChoice: 'incoming', reason: 'onlyInSource' } : null;

const askAboutCascadingDeletion: Rule = ({ pair, operation, winner }) => {
  const isCascading = pair.collectionName === 'scouts' || Boolean(pair.attendees?.scoutIds.length);
  return operation === 'remove' && winner === 'incoming' && isCascading
    ? { defaultChoice: null, reason: 'cascadingDeletion' }
    : null;
};

/** A source that lacks only a few attendees is another leader's, whose change is taken once it has them. */
const keepSharedActivity: Rule = ({ pair: { attendees }, fieldName }) => {
  if (!attendees?.missingCount || fieldName === 'deleted') return null;
  const isMinority = attendees.missingCount < attendees.scoutIds.length / 2;
  return {
    defaultChoice: 'local',
    reason: isMinority ? 'fewMissingAttendees' : 'missingAttendees',
  };
};

/** A phone that has every scout can still have the activity only from one family's share. */
const refuseForwardedActivity: Rule = ({ pair: { attendees }, fieldName }, { source }) =>
  source.type === 'share' &&
  fieldName !== 'deleted' &&
  attendees &&
  attendees.incomingCount < attendees.scoutIds.length / 2
    ? { defaultChoice: 'local', reason: 'missingAttendees' }
    : null;

const keepUnseenNoteLines: Rule = ({ pair, fieldName, winner }) => {
  const { collectionName, local, incoming } = pair;
  if (fieldName !== 'notes' || !local) return null;
  const notes = getJoinedNotes(collectionName, local, incoming);
  if (notes !== getNotes(local) && notes !== getNotes(incoming))
    return { defaultChoice: 'both', reason: 'divergentNotes' };
  const side = notes === getNotes(local) ? 'local' : 'incoming';
  return { defaultChoice: side, reason: side === winner ? 'version' : 'divergentNotes' };
};

/** The undo of a field's first value says nothing about an older value, which that phone never had. */
const keepValueBeforeUndoneEntry: Rule = ({ pair, fieldName, winner }) => {
  const [blankRow, filledRow] = [pair[winner], pair[getOtherSide(winner)]];
  if (!blankRow || !filledRow || getFieldValue(blankRow, fieldName) !== null) return null;
  const undoneVersion = blankRow.fieldVersions?.[getUndoneEntryKey(fieldName)] ?? NO_VERSION;
  return getFieldVersion(filledRow, fieldName) < undoneVersion
    ? { defaultChoice: getOtherSide(winner), reason: 'undoneEntry' }
    : null;
};

/** A stored first name that a file gives as the nickname is not the name for official papers. */
const replaceNicknameAsFirstName: Rule = ({ pair: { local, incoming }, fieldName }, { source }) =>
  source.type === 'import' &&
  fieldName === 'firstName' &&
  local &&
  getFieldValue(local, fieldName) === getFieldValue(incoming, 'nickname')
    ? { defaultChoice: 'incoming', reason: 'nickname' }
    : null;

const keepFilledField: Rule = ({ pair, fieldName }, { source }) =>
  source.type === 'import' &&
  fieldName !== 'deleted' &&
  fieldName !== getCollection(pair.collectionName).dateField
    ? { defaultChoice: 'local', reason: 'filledField' }
    : null;

/** A start date selects the badge's edition, so starting a badge again must not move it. A correction may. */
const keepEarlierStart: Rule = ({
  pair: { collectionName, local, incoming },
  fieldName,
  winner,
}) => {
  if (collectionName !== 'badgeStarts' || fieldName !== 'startedOn' || !local) return null;
  const winningRow = winner === 'local' ? local : incoming;
  const isCorrection =
    getFieldVersion(winningRow, fieldName) > getFieldVersion(winningRow, 'deleted');
  const localDate = getFieldValue(local, fieldName);
  const incomingDate = getFieldValue(incoming, fieldName);
  const keepsLocal = localDate !== null && (incomingDate === null || localDate < incomingDate);
  return isCorrection
    ? null
    : { defaultChoice: keepsLocal ? 'local' : 'incoming', reason: 'earlierStart' };
};

const combineDuplicates: Rule = (
  { pair: { collectionName, local, incoming }, fieldName },
  { source },
) => {
  if (!source.preferredSide || !local) return null;
  // A scout who is active under either entry stays active.
  const activeRow =
    fieldName === 'archivedOn'
      ? [local, incoming].find((row) => getFieldValue(row, fieldName) === null)
      : undefined;
  const preferredRow =
    activeRow ?? findPreferredDuplicate(collectionName, local, incoming, fieldName);
  if (!preferredRow) return { defaultChoice: source.preferredSide, reason: 'duplicate' };
  return { defaultChoice: preferredRow === local ? 'local' : 'incoming', reason: 'duplicate' };
};

function takeWinner({
  pair: { collectionName, local, incoming },
  fieldName,
  winner,
}: UndecidedDifference): Decision {
  if (fieldName === 'deleted' && local?.deleted)
    return { defaultChoice: winner, reason: 'locallyDeleted' };
  const isByProvenance =
    local &&
    fieldName === getCollection(collectionName).dateField &&
    compareProvenances(local, incoming) !== 0;
  return { defaultChoice: winner, reason: isByProvenance ? 'provenance' : 'version' };
}

/** The first rule that applies decides. */
const RULES: readonly Rule[] = [
  acceptMergedDuplicate,
  acceptSeparation,
  refuseCopyOfDuplicate,
  refuseFutureDate,
  refuseDeclinedVersion,
  askAboutInvalidVersion,
  acceptAddition,
  askAboutCascadingDeletion,
  refuseUninformedReset,
  refuseForwardedActivity,
  keepSharedActivity,
  keepUnseenNoteLines,
  keepValueBeforeUndoneEntry,
  acceptRetraction,
  keepRankOrder,
  keepCorrectedEstimate,
  restoreImportedItem,
  replaceNicknameAsFirstName,
  keepFilledField,
  keepEarlierStart,
  combineDuplicates,
];

function applyRules(difference: UndecidedDifference, context: DefaultContext): Decision {
  for (const applyRule of RULES) {
    const decision = applyRule(difference, context);
    if (decision) return decision;
  }
  return takeWinner(difference);
}

/** The reasons of the defaults that follow from versions alone. */
const VERSION_REASONS: readonly Reason[] = ['onlyInSource', 'locallyDeleted', 'version'];

/** A version from the future changes no default, since this phone's clock may be the wrong one. */
export function decideDefault(difference: UndecidedDifference, context: DefaultContext): Decision {
  const decision = applyRules(difference, context);
  const isClockWrong =
    VERSION_REASONS.includes(decision.reason) &&
    hasVersion(difference, (version) => isFutureVersion(version, context.clock));
  return isClockWrong ? { ...decision, reason: 'futureVersion' } : decision;
}
