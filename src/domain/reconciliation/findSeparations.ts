// One side of a comparison can still have two duplicates merged that the other side has separated.
import { indexById } from '../arrays';
import type { RootCollectionName } from '../records/collections';
import { addMilliseconds, getFieldVersion, NO_VERSION } from '../records/versions';
import { compareField } from './fieldOrder';
import { listOriginals, type RootRecord } from './originals';
import { getSeparatedVersion, isSeparated } from './separationMarks';
import { getDifferenceKey, type Choices, type Side } from './types';

/** The merge of the duplicate `id` into `targetId`. */
interface Link {
  id: string;
  targetId: string;
  version: string;
}

function getLink(row: RootRecord | undefined): Link | undefined {
  return row?.mergedIntoId
    ? { id: row.id, targetId: row.mergedIntoId, version: getFieldVersion(row, 'deleted') }
    : undefined;
}

/** A record that has both a duplicate's mark and its original was merged with it again after that separation. */
function inferLinkVersion(row: RootRecord, original: RootRecord): string {
  const separatedVersion = getSeparatedVersion(row, original.id);
  return separatedVersion === NO_VERSION
    ? getFieldVersion(original, 'deleted')
    : addMilliseconds(separatedVersion, 1);
}

/** Includes a duplicate that another phone deleted in the meantime, whose tombstone names no target. */
function listLinks(name: RootCollectionName, rowById: ReadonlyMap<string, RootRecord>): Link[] {
  return [...rowById.values()].flatMap((row) => {
    const originals = row.originals && !row.mergedIntoId ? listOriginals(name, row) : [];
    return originals
      .filter(({ id }) => id !== row.id && !rowById.get(id)?.mergedIntoId)
      .map((each) => ({ id: each.id, targetId: row.id, version: inferLinkVersion(row, each) }))
      .concat(getLink(row) ?? []);
  });
}

export interface Separations {
  /** The duplicates that each side must separate before the two are compared. */
  separatedIds: Record<Side, ReadonlySet<string>>;
  /** The stored duplicates whose separation is a row of the review. */
  offeredIds: ReadonlySet<string>;
  /** The stored duplicates whose separation is known only from a mark. */
  markedIds: ReadonlySet<string>;
}

/** A backup also offers to separate the duplicates that were merged after it was made. */
export function findSeparations(
  name: RootCollectionName,
  rows: Record<Side, readonly RootRecord[]>,
  choices: Choices,
  isBackup: boolean,
): Separations {
  const [localById, incomingById] = [indexById(rows.local), indexById(rows.incoming)];
  function getWinner(id: string): RootRecord | undefined {
    const [local, incoming] = [localById.get(id), incomingById.get(id)];
    return local && incoming && compareField(name, incoming, local, 'deleted') > 0
      ? incoming
      : (local ?? incoming);
  }
  const isReversed = ({ id, targetId, version }: Link) =>
    [localById, incomingById].some((rowById) => isSeparated(rowById.get(targetId), id, version));
  function resolveId(id: string): string {
    const link = getLink(getWinner(id));
    return link && !isReversed(link) ? resolveId(link.targetId) : id;
  }
  /** True when the side that has `tombstone` combines it with a live duplicate, which restores it. */
  function isRestoredByDuplicate(tombstone: RootRecord): boolean {
    const sideRows = localById.get(tombstone.id) === tombstone ? rows.local : rows.incoming;
    return sideRows.some(({ id, deleted }) => !deleted && resolveId(id) === tombstone.id);
  }
  // A duplicate that was only deleted keeps its records with the canonical scout.
  function isSuperseded(link: Link): boolean {
    if (resolveId(link.id) === resolveId(link.targetId)) return false;
    if (isReversed(link)) return true;
    const winner = getWinner(link.id);
    if (!winner) return false;
    return !winner.deleted || winner.mergedIntoId !== null || isRestoredByDuplicate(winner);
  }
  // A merge from 1.0.0 has no originals to give back.
  const canSeparate = ({ id, targetId }: Link) =>
    incomingById.get(id)?.deleted === false && Boolean(localById.get(targetId)?.originals);
  const getChoice = (id: string) => choices.get(getDifferenceKey(id, 'deleted'));

  const localIds = new Set<string>();
  const offeredIds = new Set<string>();
  const markedIds = new Set<string>();
  for (const link of listLinks(name, localById)) {
    const { id } = link;
    const isDefault = isSuperseded(link);
    const isOffered =
      Boolean(localById.get(id)?.mergedIntoId) &&
      (isDefault ? resolveId(id) === id : isBackup && canSeparate(link));
    const choice = isOffered ? getChoice(id) : undefined;
    if (choice ? choice === 'incoming' : isDefault) localIds.add(id);
    if (isOffered) offeredIds.add(id);
    if (isOffered && isDefault && getWinner(id)?.mergedIntoId) markedIds.add(id);
  }
  const incomingIds = listLinks(name, incomingById)
    .filter((link) => isSuperseded(link) || getChoice(link.id) === 'local')
    .map(({ id }) => id);
  return {
    separatedIds: { local: localIds, incoming: new Set(incomingIds) },
    offeredIds,
    markedIds,
  };
}
