import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import type { RecordOf } from '../records/collections';
import { excludeDeleted } from '../records/edits';
import type { Troop } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getFullRoster } from '../scouts/roster';
import { normalizeText } from '../text';
import { sortIdPair } from './duplicateSources';
import { createIdentityIndex } from './scoutIdentity';

type SuggestedCollectionName = 'scouts' | 'activities' | 'positionTerms';

interface SuggestionOf<Name extends SuggestedCollectionName> {
  collectionName: Name;
  key: string;
  rows: readonly [RecordOf<Name>, RecordOf<Name>];
}

export type DuplicateSuggestion =
  SuggestionOf<'scouts'> | SuggestionOf<'activities'> | SuggestionOf<'positionTerms'>;

function createSuggestion<Name extends SuggestedCollectionName>(
  collectionName: Name,
  first: RecordOf<Name>,
  second: RecordOf<Name>,
): SuggestionOf<Name> {
  return {
    collectionName,
    key: `duplicate:${sortIdPair([first.id, second.id]).join(':')}`,
    rows: [first, second],
  };
}

function suggestEqualRows<Name extends SuggestedCollectionName>(
  collectionName: Name,
  rows: readonly RecordOf<Name>[],
  getKey: (row: RecordOf<Name>) => string,
): SuggestionOf<Name>[] {
  return [...groupBy(rows, getKey).values()].flatMap((group) =>
    group.flatMap((first, index) =>
      group.slice(index + 1).map((second) => createSuggestion(collectionName, first, second)),
    ),
  );
}

/** Lists the pairs of records that may describe one thing, except those that the user dismissed. */
export const listDuplicateSuggestions = memoizeByReference(
  (troop: Troop): readonly DuplicateSuggestion[] => {
    const roster = getFullRoster(troop);
    const scouts = roster.map(({ scout }) => scout);
    const listMatches = createIdentityIndex(scouts);
    return [
      ...scouts.flatMap((scout) =>
        listMatches(scout)
          .filter(({ candidate }) => scout.id < candidate.id)
          .map(({ candidate }) => createSuggestion('scouts', scout, candidate)),
      ),
      ...suggestEqualRows('activities', excludeDeleted([...troop.activityById.values()]), (row) =>
        [row.occurredOn, normalizeText(row.name), row.isTroopWide, row.patrol].join(':'),
      ),
      ...suggestEqualRows(
        'positionTerms',
        roster.flatMap((records) => excludeDeleted(records.positionTerms)),
        (row) => [row.scoutId, row.positionId, row.startedOn, row.endedOn].join(':'),
      ),
    ].filter(({ key }) => !troop.decisionKeys.has(key));
  },
);

export function planSuggestionDismissal({
  key,
  collectionName,
  rows,
}: DuplicateSuggestion): WritePlan {
  return {
    changes: {},
    addedDecisionKeys: [key],
    summary: { type: 'dismissal', collectionName, rows },
  };
}
