import { indexById } from '@/domain/arrays';
import { memoizeByReference } from '@/domain/memoize';
import { findOwnOriginal } from '@/domain/reconciliation/originals';
import { findRankEffect } from '@/domain/reconciliation/rankEffects';
import type {
  Choice,
  Choices,
  Comparison,
  Difference,
  RecordPair,
  RecordSource,
  Side,
} from '@/domain/reconciliation/types';
import { getCollection, type TroopRecord } from '@/domain/records/collections';
import { getFieldValue, getProvenance } from '@/domain/records/fields';
import { WRITE_OPERATIONS, type WriteOperation } from '@/domain/records/types';
import { getFieldVersion, NO_VERSION } from '@/domain/records/versions';
import { getFullName } from '@/domain/scouts/names';
import { getFullRoster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { formatDate, formatInstantDate } from './dates';
import { formatFieldName, formatFieldValue, formatProvenance, formatRecordName } from './records';
import { joinDetails } from './text';

/** This phone's names take precedence over the source's. */
export const getLookups = memoizeByReference(({ separatedTroop: troop, source }: Comparison) => ({
  activityById: indexById([...(source.records.activities ?? []), ...troop.activityById.values()]),
  scoutById: indexById([
    ...Array.from(troop.recordsByScoutId.values(), ({ scout }) => scout),
    ...(source.records.scouts ?? []),
    ...getFullRoster(troop).map(({ scout }) => scout),
  ]),
}));

/** A null `scoutId` stands for the troop's activities. */
export function formatOwnerName(scoutId: string | null, comparison: Comparison): string {
  const scout = getLookups(comparison).scoutById.get(scoutId ?? '');
  return scout ? getFullName(scout) : t('review.activities');
}

export function formatSnapshotOrigin({
  source: { type, name, createdAt },
  clock,
}: Comparison): string {
  const date = formatInstantDate(createdAt ?? clock.now);
  const sender = name ? t('review.origin.share', { name }) : t('review.origin.unnamedShare');
  return joinDetails(
    type === 'backup' ? t('review.origin.backup') : sender,
    date === formatInstantDate(clock.now) ? t('review.origin.today') : date,
  );
}

export function formatSide(side: Side, { type, name }: RecordSource): string {
  if (side === 'local')
    return type === 'duplicate' ? t('review.sides.canonical') : t('review.sides.local');
  return (type === 'share' && name) || t(`review.sides.${type}`);
}

/** Names the record and the field, without the scout. Empty for a whole scout. */
export function formatSubject(
  { pair: { collectionName, local, incoming }, fieldName }: Difference,
  comparison: Comparison,
): string {
  const { activityById } = getLookups(comparison);
  const row = local ?? incoming;
  const name = formatRecordName(collectionName, row, activityById);
  // Meetings share one name, so only the date tells them apart.
  const activity = activityById.get(String(getFieldValue(row, 'activityId') ?? row.id));
  return joinDetails(
    collectionName !== 'scouts' && name,
    activity && fieldName !== 'occurredOn' && formatDate(activity.occurredOn),
    formatFieldName(fieldName),
  );
}

export function formatDifferenceTitle(difference: Difference, comparison: Comparison): string {
  const { scoutId } = difference.pair;
  return joinDetails(
    scoutId && formatOwnerName(scoutId, comparison),
    formatSubject(difference, comparison),
  );
}

function formatExistence({ pair: { local, incoming }, reason }: Difference, side: Side): string {
  const isLocal = side === 'local';
  if (reason === 'mergedDuplicate')
    return isLocal ? t('review.values.separate') : t('review.values.combine');
  if (reason === 'separatedDuplicate')
    return isLocal ? t('review.values.stayCombined') : t('review.values.split');
  if (incoming.deleted) return isLocal ? t('review.values.keep') : t('review.values.remove');
  if (local) return isLocal ? t('review.values.stayDeleted') : t('review.values.restore');
  return isLocal ? t('review.values.omit') : t('review.values.add');
}

/** Returns the value that `choice` gives, with the evidence for a date. */
export function formatChoice(
  difference: Difference,
  choice: Choice,
): { title: string; detail?: string } {
  if (choice === 'both') return { title: t('review.values.bothNotes') };
  const { pair, fieldName } = difference;
  const row = pair[choice];
  const { dateField } = getCollection(pair.collectionName);
  if (dateField) {
    if (!row || row.deleted) return { title: t('review.values.reset') };
    // An implied date is only an upper bound.
    return getProvenance(row) === 'implied'
      ? { title: formatProvenance(row) }
      : { title: formatFieldValue(row, dateField), detail: formatProvenance(row) };
  }
  return {
    title:
      row && fieldName !== 'deleted'
        ? formatFieldValue(row, fieldName)
        : formatExistence(difference, choice),
  };
}

/** Empty unless both sides were edited: an imported value has no version, and may be the more recent. */
function formatNewerSide({ pair: { local, incoming }, fieldName, winner }: Difference): string {
  const versions = new Set(
    [local ?? incoming, incoming].map((row) => getFieldVersion(row, fieldName)),
  );
  return versions.size === 2 && !versions.has(NO_VERSION)
    ? t(`review.reasons.version.${winner}`)
    : '';
}

/** Names the scout or activity into which `tombstone` is merged, as it would be without its duplicates. */
function formatCanonicalName(
  { collectionName }: RecordPair,
  tombstone: TroopRecord,
  comparison: Comparison,
): string {
  const { scoutById, activityById } = getLookups(comparison);
  const id = String(getFieldValue(tombstone, 'mergedIntoId'));
  const original =
    collectionName === 'scouts'
      ? findOwnOriginal(collectionName, scoutById.get(id))
      : findOwnOriginal('activities', activityById.get(id));
  return formatRecordName(collectionName, original ?? tombstone, activityById);
}

function formatReason(difference: Difference, comparison: Comparison): string {
  const { reason, pair } = difference;
  const { collectionName, local, incoming } = pair;
  switch (reason) {
    case 'mergedDuplicate':
      return t('review.reasons.mergedDuplicate', {
        name: formatCanonicalName(pair, incoming, comparison),
      });
    case 'separatedDuplicate':
      return t(`review.reasons.separatedDuplicate.${difference.winner}`, {
        name: formatCanonicalName(pair, local ?? incoming, comparison),
      });
    case 'cascadingDeletion':
      return collectionName === 'scouts' ? t('review.reasons.scoutDeletion') : '';
    case 'locallyDeleted':
      return local
        ? t('review.reasons.locallyDeleted', {
            date: formatInstantDate(getFieldVersion(local, 'deleted') || local.updatedAt),
          })
        : '';
    case 'retractedDate': {
      const retractedRow = difference.winner === 'incoming' && local ? local : incoming;
      return t('review.reasons.retractedDate', {
        date: formatFieldValue(retractedRow, difference.fieldName),
      });
    }
    case 'version':
      return formatNewerSide(difference);
    case 'onlyInSource':
    case 'filledField':
    case 'duplicate':
      return '';
    default:
      return t(`review.reasons.${reason}`);
  }
}

function formatRankEffect(
  difference: Difference,
  comparison: Comparison,
  choices: Choices,
): string {
  const effect = findRankEffect(difference, comparison, choices);
  const scout = getLookups(comparison).scoutById.get(
    effect?.scoutId ?? difference.pair.scoutId ?? '',
  );
  if (!effect || !scout) return '';
  return t(`review.rankEffects.${effect.type}`, { name: scout.firstName, rank: effect.rank.title });
}

/** Says whom and which rank the choice affects, and why the default is what it is. */
export function formatExplanation(
  difference: Difference,
  comparison: Comparison,
  choices: Choices,
): string {
  const count = difference.pair.attendees?.scoutIds.length;
  return [
    count && t('review.attendeeCount', { count }),
    formatRankEffect(difference, comparison, choices),
    formatReason(difference, comparison),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns text such as "31 new, 1 changed". */
export function formatOperationCounts(counts: Record<WriteOperation, number>): string {
  return WRITE_OPERATIONS.filter((operation) => counts[operation] > 0)
    .map((operation) => t(`review.summary.${operation}`, { count: counts[operation] }))
    .join(', ');
}
